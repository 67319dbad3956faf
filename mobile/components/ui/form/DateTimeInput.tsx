import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { formatClock, formatDay } from '@/lib/dates';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { ValueButton } from './ValueButton';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`. These have no zone, so the phone's own zone cannot shift them. */
  value: string | null;
  onChange: (value: string | null) => void;
  clearable?: boolean;
  /** Where the picker opens while the value is blank. */
  startAt?: string;
}

const MODES = {
  date: { pattern: 'yyyy-MM-dd', read: (day: string) => parseISO(`${day}T12:00`), show: formatDay },
  time: { pattern: 'HH:mm', read: (time: string) => parseISO(`2000-01-01T${time}`), show: formatClock },
};

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  clearable,
  startAt,
}: DateTimeInputProps): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const [open, setOpen] = useState(false);
  const [draft, setDraft] = useState(() => new Date());
  const { pattern, read, show } = MODES[mode];

  const choose = (picked: Date): void => {
    setOpen(false);
    onChange(format(picked, pattern));
  };
  const openPicker = (): void => {
    const from = value ?? startAt;
    const start = from ? read(from) : new Date();
    // On Android the component would reopen its dialog on every render.
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ mode, value: start, onValueChange: (_event, picked) => choose(picked) });
      return;
    }
    setDraft(start);
    setOpen(true);
  };

  return (
    <View className="flex-row items-center">
      <ValueButton label={label} value={value ? show(value) : undefined} onPress={openPicker} />
      {clearable && value !== null && (
        <IconButton
          icon={X}
          variant="plain"
          label={t('common.clearNamed', { name: label })}
          onPress={() => onChange(null)}
          className="-mr-3"
        />
      )}
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={label}
        footer={<Button label={t('common.done')} onPress={() => choose(draft)} />}
      >
        <View className="items-center">
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant={scheme}
            value={draft}
            onValueChange={(_event, picked) => setDraft(picked)}
          />
        </View>
      </Sheet>
    </View>
  );
}
