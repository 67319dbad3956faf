import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useCramped } from '@/hooks/useTextScale';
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
  const cramped = useCramped();
  const box = `min-h-16 flex-row items-center gap-3 py-2 pl-4 ${cramped ? 'grow basis-52' : 'flex-1'} ${trailing ? 'pr-2' : 'pr-4'}`;
  const content = (
    <>
      {!cramped && (avatar ?? <Avatar name={name} />)}
      <View className="flex-1">
        <Text variant="row" weight="medium">
          {name}
        </Text>
        {detail ? <Text tone="muted">{detail}</Text> : null}
        {note ? <Text variant="meta">{note}</Text> : null}
        {cramped && badge ? <View className="items-start pt-1">{badge}</View> : null}
      </View>
      {!cramped && badge}
      {checked !== undefined && <CheckMark checked={checked} />}
      {checked === undefined && onPress && !trailing && !cramped && (
        <Icon as={ChevronRight} size={18} tone="outline" />
      )}
    </>
  );
  return (
    <View className={`flex-row items-center ${cramped ? 'flex-wrap' : ''}`}>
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
      {trailing ? (
        <View
          className={`flex-row items-center gap-2 pr-3 ${cramped ? 'max-w-full flex-wrap py-2 pl-4' : ''}`}
        >
          {trailing}
        </View>
      ) : null}
      {!last && (
        <View className={`absolute bottom-0 right-0 h-px bg-line ${cramped ? 'left-4' : 'left-[72px]'}`} />
      )}
    </View>
  );
}
