import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Only the drawing, for a row that is itself the checkbox. */
export function CheckMark({ checked }: { checked: boolean }): ReactElement {
  const box = checked ? 'bg-primary' : 'border-2 border-outline';
  return (
    <View className={`h-7 w-7 items-center justify-center rounded-full ${box}`}>
      {checked && <Icon as={Check} size={17} strokeWidth={3} tone="on-primary" />}
    </View>
  );
}

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ label, checked, onChange, disabled }: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      className="h-11 w-11 items-center justify-center"
    >
      <CheckMark checked={checked} />
    </Touchable>
  );
}
