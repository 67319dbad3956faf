import type { Catalog } from '@ymd/core/groups/catalog';
import { numberSchema, type NumberValue, valueWords } from '@ymd/core/groups/values';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/form/FieldRow';
import { Input } from '@/components/ui/Input';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';

interface Props extends Pick<SheetProps, 'open' | 'onClose' | 'title'> {
  kind: NumberValue;
  catalog: Catalog;
  values: readonly number[];
  /** Each tap adds or takes away a number, and the sheet stays open. */
  several?: boolean;
  onChange: (values: number[]) => void;
  /** A chip of the caller's own, after the numbers. */
  children?: ReactNode;
}

function OtherNumber({ kind, onUse }: { kind: NumberValue; onUse: (value: number) => void }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [wrong, setWrong] = useState(false);
  const choose = (): void => {
    const { data } = numberSchema(kind).safeParse(typed.trim() === '' ? null : Number(typed));
    setWrong(data === undefined);
    if (data === undefined) return;
    setTyped('');
    onUse(data);
  };
  return (
    <>
      <View className="flex-row gap-2">
        <Input
          label={t('groups.editor.otherNumber')}
          placeholder={t('groups.editor.otherNumber')}
          inputMode="numeric"
          maxLength={5}
          aria-invalid={wrong}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={choose}
          className="min-w-0 flex-1"
        />
        <Button label={t('groups.editor.useNumber')} onPress={choose} />
      </View>
      <FieldError
        message={wrong ? t('groups.editor.numberRange', { min: kind.min, max: kind.max }) : undefined}
      />
    </>
  );
}

/** The usual numbers with one tap, and any other by keypad. */
export function NumberSheet({
  kind,
  catalog,
  values,
  several,
  onChange,
  children,
  ...sheet
}: Props): ReactElement {
  const { t } = useTranslation();
  const ascending = (numbers: readonly number[]): number[] => [...new Set(numbers)].sort((a, b) => a - b);
  const choose = (value: number): void => {
    onChange(several ? ascending([...values, value]) : [value]);
    if (!several) sheet.onClose();
  };
  const toggle = (value: number): void =>
    several && values.includes(value) ? onChange(values.filter((other) => other !== value)) : choose(value);
  return (
    <Sheet {...sheet} footer={several && <Button label={t('common.done')} onPress={sheet.onClose} />}>
      <ChipRow wrap>
        {ascending([...kind.usual, ...values]).map((value) => (
          <Chip
            key={value}
            label={valueWords(kind, [value], catalog)}
            selected={values.includes(value)}
            onPress={() => toggle(value)}
            className="min-h-11 min-w-11 justify-center"
          />
        ))}
        {children}
      </ChipRow>
      {kind.usual.length <= kind.max - kind.min && <OtherNumber kind={kind} onUse={choose} />}
    </Sheet>
  );
}
