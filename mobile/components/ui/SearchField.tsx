import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, startTransition, useOptimistic } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface Props {
  value: string;
  onChange: (value: string) => void;
  /** Also the placeholder. */
  label?: string;
}

export function SearchField({ value, onChange, label }: Props): ReactElement {
  const { t } = useTranslation();
  const name = label ?? t('common.search');
  // The letter shows at once. The screen follows in one drawing, which the next letter can interrupt.
  const [typed, show] = useOptimistic(value);
  const change = (text: string): void =>
    startTransition(() => {
      show(text);
      onChange(text);
    });
  return (
    <View className="flex-row items-center gap-2 rounded-xl border border-line bg-card pl-3 web:focus-within:border-chosen-line">
      <Icon as={Search} size={18} />
      <Input
        bare
        role="searchbox"
        label={name}
        placeholder={name}
        value={typed}
        onChangeText={change}
        maxLength={100}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
        className="min-w-0 flex-1"
      />
      {typed !== '' && (
        <IconButton icon={X} variant="plain" label={t('common.clear')} onPress={() => change('')} />
      )}
    </View>
  );
}
