import { MERGE_FIELDS, type MergeField } from '@ymd/core/texting/mergeFields';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/form/FieldRow';
import { Input } from '@/components/ui/Input';

interface Props {
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

interface Selection {
  start: number;
  end: number;
}

/** A message, with a chip for each merge field that puts it where the cursor is. */
export function MessageField({ value, onChange, error }: Props): ReactElement {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const cursor = useRef<Selection>(undefined);
  // Set only for the moment after an insertion: a selection that stays controlled fights the keyboard.
  const [placed, setPlaced] = useState<Selection>();

  const insert = (field: MergeField): void => {
    const { start, end } = cursor.current ?? { start: value.length, end: value.length };
    onChange(value.slice(0, start) + field + value.slice(end));
    cursor.current = { start: start + field.length, end: start + field.length };
    setPlaced(cursor.current);
    input.current?.focus();
  };

  return (
    <View className="gap-1">
      <Input
        ref={input}
        multiline
        label={t('texting.message.label')}
        placeholder={t('texting.message.placeholder')}
        aria-invalid={error !== undefined}
        value={value}
        selection={placed}
        onChangeText={(text) => {
          setPlaced(undefined);
          onChange(text);
        }}
        onSelectionChange={({ nativeEvent }) => {
          cursor.current = nativeEvent.selection;
          setPlaced(undefined);
        }}
      />
      <FieldError message={error} />
      <ChipRow>
        {MERGE_FIELDS.map((field) => {
          const label = t(`texting.message.fields.${field}`);
          return (
            <Chip
              key={field}
              icon={Plus}
              label={label}
              aria-label={t('texting.message.insert', { field: label })}
              onPress={() => insert(field)}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}
