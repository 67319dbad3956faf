import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSearch } from '@/hooks/useSearch';
import { useCramped } from '@/hooks/useTextScale';
import { Button } from './Button';
import { CheckMark } from './Checkbox';
import { Icon, type IconType } from './Icon';
import { List } from './List';
import { SearchField } from './SearchField';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconType;
  disabled?: boolean;
}

export interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  role: 'radio' | 'checkbox';
  isChosen: (value: Value) => boolean;
  onPick: (value: Value) => void;
  /** Offers to add what was typed, when no option has that name. */
  onAdd?: (name: string) => void;
}

type RowProps<Value> = OptionListProps<Value> & { option: Option<Value> };

export function OptionRow<Value>({ option, role, isChosen, onPick }: RowProps<Value>): ReactElement {
  const cramped = useCramped();
  const chosen = isChosen(option.value);
  const box = chosen ? 'border-chosen-line bg-chosen' : 'border-line bg-card';
  const tone = chosen ? 'on-chosen' : 'strong';
  return (
    <Touchable
      role={role}
      aria-checked={chosen}
      disabled={option.disabled}
      onPress={() => onPick(option.value)}
      className={`min-h-[52px] flex-row items-center gap-3 rounded-2xl border px-4 py-2 ${box}`}
    >
      {option.icon && !cramped && <Icon as={option.icon} tone={tone} />}
      <View className="flex-1">
        <Text variant="row" tone={tone} weight={chosen ? 'semibold' : 'normal'}>
          {option.label}
        </Text>
        {option.detail ? <Text variant="meta">{option.detail}</Text> : null}
      </View>
      {role === 'checkbox' ? <CheckMark checked={chosen} /> : chosen && <Icon as={Check} tone={tone} />}
    </Touchable>
  );
}

const labelOf = (option: Option<unknown>): string => option.label;

export function SearchableOptions<Value>(props: OptionListProps<Value>): ReactElement {
  const { options, onAdd } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const found = useSearch(options, query, labelOf);
  const name = query.trim();
  const isNew = name !== '' && !options.some(({ label }) => label.toLowerCase() === name.toLowerCase());
  return (
    <>
      <View className="gap-2 px-4">
        <SearchField value={query} onChange={setQuery} label={onAdd && t('common.searchOrAdd')} />
        {onAdd && isNew && (
          <Button icon={Plus} label={t('common.addNamed', { name })} onPress={() => onAdd(name)} />
        )}
      </View>
      <List
        rows="cards"
        data={found}
        renderItem={({ item }) => <OptionRow {...props} option={item} />}
        empty={!onAdd && <Text className="py-6 text-center">{t('common.nothingMatches')}</Text>}
      />
    </>
  );
}
