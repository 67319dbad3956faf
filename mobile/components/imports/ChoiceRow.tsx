import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/Menu';
import type { Option } from '@/components/ui/OptionList';
import { OptionSheet } from '@/components/ui/OptionSheet';

interface Props<Value> {
  label: string;
  detail?: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  onAdd?: (name: string) => Value;
}

export function ChoiceRow<Value>({ label, detail, ...sheet }: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = sheet.options.find(({ value }) => value === sheet.value);
  return (
    <>
      <MenuRow
        label={label}
        detail={detail}
        value={chosen?.label ?? t('common.choose')}
        onPress={() => setOpen(true)}
      />
      <OptionSheet {...sheet} title={label} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
