import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Tint } from '@/constants/theme';
import { useCramped } from '@/hooks/useTextScale';
import { Icon, IconTile, type IconType } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface GroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** Menu rows, switches or form fields in one rounded group, with a divider between them. */
export function MenuGroup({ title, footer, children }: GroupProps): ReactElement | null {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View className={`gap-2 ${title ? 'mt-2' : ''}`}>
      {title ? (
        <Text variant="label" role="heading" className="px-1">
          {title}
        </Text>
      ) : null}
      <View className="overflow-hidden rounded-xl border border-line bg-card">
        {Children.map(rows, (row, index) => (
          <View>
            {index > 0 && <View className="ml-4 h-px bg-line" />}
            {row}
          </View>
        ))}
      </View>
      {footer ? (
        <Text variant="meta" className="px-1">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

interface RowProps {
  label: string;
  detail?: string;
  value?: string;
  icon?: IconType;
  tint?: Tint;
  destructive?: boolean;
  disabled?: boolean;
  /** Replaces the chevron. It may be a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

export function MenuRow(props: RowProps): ReactElement {
  const { label, detail, value, icon, tint, destructive, disabled, trailing, onPress } = props;
  const cramped = useCramped();
  const box = 'min-h-[52px] flex-row items-center gap-3 px-4 py-2';
  const content = (
    <>
      {icon && !cramped && <IconTile icon={icon} tint={destructive ? 'red' : tint} size={29} />}
      <View className="flex-1">
        <Text variant="row" tone={destructive ? 'danger' : 'strong'}>
          {label}
        </Text>
        {detail ? <Text variant="meta">{detail}</Text> : null}
        {value && cramped ? <Text tone="muted">{value}</Text> : null}
      </View>
      {value && !cramped ? (
        <Text tone="muted" className="max-w-[55%] text-right">
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && !destructive && <Icon as={ChevronRight} size={18} tone="outline" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} disabled={disabled} className={box}>
      {content}
    </Touchable>
  ) : (
    <View className={box}>{content}</View>
  );
}
