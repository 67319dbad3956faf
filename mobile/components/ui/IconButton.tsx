import type { ReactElement } from 'react';
import { Icon, type IconType } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  header: { box: 'bg-glass', tone: 'on-header' },
  gold: { box: 'bg-gold', tone: 'on-gold' },
  tinted: { box: 'bg-chosen', tone: 'on-chosen' },
  filled: { box: 'bg-fill', tone: 'strong' },
  plain: { box: '', tone: 'muted' },
  destructive: { box: '', tone: 'danger' },
} as const;

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconType;
  label: string;
  /** The default suits the dark headers. */
  variant?: keyof typeof VARIANTS;
  filled?: boolean;
}

export function IconButton(props: Props): ReactElement {
  const { icon, label, variant = 'header', filled, className = '', ...rest } = props;
  const { box, tone } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full ${box} ${className}`}
      {...rest}
    >
      <Icon as={icon} tone={tone} filled={filled} />
    </Touchable>
  );
}
