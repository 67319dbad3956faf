import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useCramped } from '@/hooks/useTextScale';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconType } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { box: 'bg-primary', tone: 'on-primary' },
  secondary: { box: 'bg-fill', tone: 'strong' },
  gold: { box: 'bg-gold', tone: 'on-gold' },
  glass: { box: 'bg-glass-strong', tone: 'on-header' },
  destructive: { box: 'border border-danger', tone: 'danger' },
  link: { box: '', tone: 'link' },
} as const;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconType;
  variant?: keyof typeof VARIANTS;
  small?: boolean;
  loading?: boolean;
  maxTextScale?: number;
}

export function Button(props: Props): ReactElement {
  const {
    label,
    icon,
    variant = 'primary',
    small,
    loading,
    maxTextScale,
    disabled,
    className = '',
    ...rest
  } = props;
  const { box, tone } = VARIANTS[variant];
  const { colors } = useTheme();
  const cramped = useCramped();
  const size = small ? 'min-h-11 gap-1.5 px-3' : 'min-h-[50px] gap-2 px-4';
  return (
    <Touchable
      disabled={disabled || loading}
      aria-busy={loading}
      className={`max-w-full flex-row items-center justify-center rounded-xl py-2 ${size} ${box} ${className}`}
      {...rest}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && !cramped && <Icon as={icon} size={small ? 17 : 19} tone={tone} />
      )}
      <Text
        variant={small ? 'body' : 'row'}
        weight="semibold"
        tone={tone}
        maxFontSizeMultiplier={maxTextScale}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
