import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import { type Option, type OptionListProps, OptionRow, SearchableOptions } from './OptionList';
import { Sheet, type SheetProps } from './Sheet';

interface Shared<Value> extends Pick<SheetProps, 'open' | 'onClose' | 'title'> {
  options: readonly Option<Value>[];
  /** Creates an option from a typed name, and returns its value, which is then chosen. */
  onAdd?: (name: string) => Value;
}

const SEARCH_ABOVE = 9;

function Options<Value>(
  props: Omit<Shared<Value>, 'onAdd'> & OptionListProps<Value> & { footer?: ReactNode },
): ReactElement {
  const { open, onClose, title, footer, ...list } = props;
  const searchable = list.options.length > SEARCH_ABOVE || list.onAdd !== undefined;
  return (
    <Sheet open={open} onClose={onClose} title={title} footer={footer} tall={searchable}>
      {searchable ? (
        <SearchableOptions {...list} />
      ) : (
        <View className="gap-2">
          {list.options.map((option, index) => (
            <OptionRow key={index} {...list} option={option} />
          ))}
        </View>
      )}
    </Sheet>
  );
}

interface SingleProps<Value> extends Shared<Value> {
  value?: Value;
  onChange: (value: Value) => void;
}

/** Choose one, which closes the sheet. A long list gains a search field. */
export function OptionSheet<Value>({ value, onChange, onAdd, ...sheet }: SingleProps<Value>): ReactElement {
  const pick = (picked: Value): void => {
    sheet.onClose();
    onChange(picked);
  };
  return (
    <Options
      {...sheet}
      role="radio"
      isChosen={(other) => other === value}
      onPick={pick}
      onAdd={onAdd && ((name) => pick(onAdd(name)))}
    />
  );
}

interface MultiProps<Value> extends Shared<Value> {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** Choose several. Each tap takes effect at once. */
export function MultiOptionSheet<Value>({
  values,
  onChange,
  onAdd,
  ...sheet
}: MultiProps<Value>): ReactElement {
  const { t } = useTranslation();
  const toggle = (value: Value): void =>
    onChange(values.includes(value) ? values.filter((other) => other !== value) : [...values, value]);
  return (
    <Options
      {...sheet}
      role="checkbox"
      isChosen={(value) => values.includes(value)}
      onPick={toggle}
      onAdd={onAdd && ((name) => toggle(onAdd(name)))}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            label={t('common.clear')}
            onPress={() => onChange([])}
            className="grow"
          />
          <Button label={t('common.done')} onPress={sheet.onClose} className="grow-[2]" />
        </View>
      }
    />
  );
}
