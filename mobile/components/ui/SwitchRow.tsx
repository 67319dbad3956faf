import type { ComponentProps, ReactElement } from 'react';
import { Pressable, Switch } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { MenuRow } from './Menu';

interface SwitchRowProps extends Pick<
  ComponentProps<typeof MenuRow>,
  'label' | 'detail' | 'icon' | 'tint' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  // react-native-web colours the thumb of a switch that is on through a prop of its own.
  const thumb = { thumbColor: colors['on-header'], activeThumbColor: colors['on-header'] };
  return (
    // The whole row takes the tap, while screen readers and keyboards meet only the switch.
    <Pressable accessible={false} tabIndex={-1} onPress={() => row.disabled || onChange(!value)}>
      <MenuRow
        {...row}
        trailing={
          <Pressable accessible={false} tabIndex={-1} onPress={() => undefined}>
            <Switch
              aria-label={row.label}
              value={value}
              disabled={row.disabled}
              onValueChange={(next) => void onChange(next)}
              trackColor={{ false: colors.outline, true: colors['chosen-line'] }}
              className="web:h-6 web:w-11"
              {...thumb}
            />
          </Pressable>
        }
      />
    </Pressable>
  );
}
