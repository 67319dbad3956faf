import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Frame, type FrameProps } from './Frame';
import { List, type ListProps } from './List';
import { ScrollBody } from './ScrollBody';
import { TopBar, type TopBarProps } from './TopBar';

export interface ScreenProps extends TopBarProps, FrameProps {
  onRefresh?: () => unknown;
  /** Turn off when the children scroll by themselves. */
  scroll?: boolean;
}

/** A back bar over padded content that scrolls. */
export function Screen(props: ScreenProps): ReactElement {
  const { wide, bottomBar, onRefresh, scroll = true, children, ...bar } = props;
  return (
    <Frame wide={wide} bottomBar={bottomBar}>
      <TopBar {...bar} />
      {scroll ? (
        <ScrollBody onRefresh={onRefresh}>{children}</ScrollBody>
      ) : (
        <View className="flex-1">{children}</View>
      )}
    </Frame>
  );
}

interface ListScreenProps<Item> extends TopBarProps, Omit<FrameProps, 'children'>, ListProps<Item> {
  /** Stays in view above the list: a search field, say. */
  pinned?: ReactNode;
}

/** A back bar over a long list. */
export function ListScreen<Item>(props: ListScreenProps<Item>): ReactElement {
  const { title, subtitle, actions, onBack, wide, bottomBar, pinned, ...list } = props;
  return (
    <Screen scroll={false} {...{ title, subtitle, actions, onBack, wide, bottomBar }}>
      {pinned ? <View className="gap-2 px-4 pb-1 pt-3">{pinned}</View> : null}
      <List {...list} />
    </Screen>
  );
}
