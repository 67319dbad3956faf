import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cardShadow } from '@/constants/theme';
import { useCramped } from '@/hooks/useTextScale';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title?: string;
  /** Sits to the right of the title. */
  action?: ReactNode;
  /** No padding, for rows that run from edge to edge. */
  flush?: boolean;
  /** Makes the whole card one button, so put no other control inside it. */
  onPress?: () => unknown;
  'aria-label'?: string;
  className?: string;
  testID?: string;
  children?: ReactNode;
}

export function Card({
  title,
  action,
  flush,
  onPress,
  className = '',
  children,
  ...rest
}: Props): ReactElement {
  const cramped = useCramped();
  const box = `rounded-card border border-line bg-card ${flush ? 'overflow-hidden' : 'gap-3 p-4'} ${className}`;
  const content = (
    <>
      {title !== undefined && (
        <View
          className={`flex-row flex-wrap items-center justify-between gap-2 ${flush ? 'px-4 pb-2 pt-4' : ''}`}
        >
          <Text variant="cardTitle" role="heading" className={cramped ? 'shrink' : 'flex-1'}>
            {title}
          </Text>
          {action && <View className={cramped ? 'max-w-full' : '-my-2.5 -mr-2'}>{action}</View>}
        </View>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} className={box} style={cardShadow} {...rest}>
      {content}
    </Touchable>
  ) : (
    <View className={box} style={cardShadow} {...rest}>
      {content}
    </View>
  );
}
