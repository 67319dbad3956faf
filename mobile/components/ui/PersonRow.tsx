import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from './Avatar';
import { CheckMark } from './Checkbox';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PersonRowProps {
  name: string;
  detail?: string;
  /** A third, smaller line. */
  note?: string;
  /** Replaces the initials. */
  avatar?: ReactNode;
  /** Drawn inside the tappable part: a badge or a figure. */
  badge?: ReactNode;
  /** Buttons of their own, beside the tappable part. */
  trailing?: ReactNode;
  /** Turns the row into a checkbox. */
  checked?: boolean;
  onPress?: () => unknown;
  disabled?: boolean;
  /** Leaves out the divider. */
  last?: boolean;
}

export function PersonRow(props: PersonRowProps): ReactElement {
  const { name, detail, note, avatar, badge, trailing, checked, onPress, disabled, last } = props;
  const box = `min-h-16 flex-1 flex-row items-center gap-3 py-2 pl-4 ${trailing ? 'pr-2' : 'pr-4'}`;
  const content = (
    <>
      {avatar ?? <Avatar name={name} />}
      <View className="flex-1">
        <Text variant="row" weight="medium">
          {name}
        </Text>
        {detail ? <Text tone="muted">{detail}</Text> : null}
        {note ? <Text variant="meta">{note}</Text> : null}
      </View>
      {badge}
      {checked !== undefined && <CheckMark checked={checked} />}
      {checked === undefined && onPress && !trailing && <Icon as={ChevronRight} size={18} tone="outline" />}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Touchable
          role={checked === undefined ? 'button' : 'checkbox'}
          aria-checked={checked}
          aria-label={[name, detail, note].filter(Boolean).join(', ')}
          onPress={onPress}
          disabled={disabled}
          className={box}
        >
          {content}
        </Touchable>
      ) : (
        <View className={box}>{content}</View>
      )}
      {trailing ? <View className="flex-row items-center gap-2 pr-3">{trailing}</View> : null}
      {!last && <View className="absolute bottom-0 left-[72px] right-0 h-px bg-line" />}
    </View>
  );
}
