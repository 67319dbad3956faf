import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCramped } from '@/hooks/useTextScale';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  label: string;
  value?: string;
  placeholder?: string;
  /** It sits below its label, so it starts at the left. */
  stacked?: boolean;
  onPress: () => unknown;
}

/** A field's value, which opens its picker. */
export function ValueButton({ label, value, placeholder, stacked, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const below = useCramped() || stacked;
  const shown = value || (placeholder ?? t('common.choose'));
  return (
    <Touchable
      aria-label={`${label}: ${shown}`}
      className="min-h-11 grow shrink flex-row items-center justify-end gap-1.5 py-1.5"
      onPress={onPress}
    >
      <Text
        variant="row"
        tone={value ? 'strong' : 'muted'}
        className={below ? 'flex-1' : 'shrink text-right'}
      >
        {shown}
      </Text>
      <Icon as={ChevronsUpDown} size={16} tone="outline" />
    </Touchable>
  );
}
