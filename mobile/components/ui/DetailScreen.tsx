import { type ReactElement, type ReactNode, useState } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { gradients } from '@/constants/theme';
import { useCramped } from '@/hooks/useTextScale';
import { Band, titleVariant } from './Band';
import { Frame, type FrameProps } from './Frame';
import { List, type ListProps } from './List';
import { ScrollBody } from './ScrollBody';
import { type Stat, StatStrip } from './StatStrip';
import { Text } from './Text';
import { TopBar, type TopBarProps } from './TopBar';

interface HeroProps extends TopBarProps, Omit<FrameProps, 'children'> {
  /** Beside the title: an avatar or a tile. */
  leading?: ReactNode;
  /** Below the title, on the dark gradient. */
  hero?: ReactNode;
  stats?: readonly Stat[];
}

type Body = (parts: { band: ReactNode; onScroll: ScrollViewProps['onScroll'] }) => ReactNode;

const TITLE_GONE_AT = 56;

function HeroFrame(props: HeroProps & { body: Body }): ReactElement {
  const { title, subtitle, actions, onBack, leading, hero, stats, wide, bottomBar, body } = props;
  const [scrolled, setScrolled] = useState(false);
  const cramped = useCramped();
  const band = (
    <Band colors={gradients.header}>
      <View className="gap-4 px-5 pb-6 pt-2">
        <View className={cramped ? 'items-start gap-3' : 'flex-row items-center gap-4'}>
          {leading}
          <View className={`gap-1 ${cramped ? 'w-full' : 'flex-1'}`}>
            <Text variant={titleVariant(title)} tone="on-header" role="heading">
              {title}
            </Text>
            {subtitle ? <Text tone="on-header-muted">{subtitle}</Text> : null}
          </View>
        </View>
        {hero}
        {stats && <StatStrip stats={stats} />}
      </View>
    </Band>
  );
  return (
    <Frame wide={wide} bottomBar={bottomBar}>
      <TopBar title={scrolled ? title : ''} actions={actions} onBack={onBack} />
      {body({ band, onScroll: (event) => setScrolled(event.nativeEvent.contentOffset.y > TITLE_GONE_AT) })}
    </Frame>
  );
}

/** A gradient hero over cards. The title moves into the bar once the hero has scrolled away. */
export function DetailScreen(
  props: HeroProps & { onRefresh?: () => unknown; children: ReactNode },
): ReactElement {
  const { onRefresh, children, ...hero } = props;
  return (
    <HeroFrame
      {...hero}
      body={(parts) => (
        <ScrollBody {...parts} onRefresh={onRefresh}>
          {children}
        </ScrollBody>
      )}
    />
  );
}

/** A gradient hero over a long list. */
export function DetailListScreen<Item>(props: HeroProps & ListProps<Item>): ReactElement {
  const { title, subtitle, actions, onBack, leading, hero, stats, wide, bottomBar, ...list } = props;
  return (
    <HeroFrame
      {...{ title, subtitle, actions, onBack, leading, hero, stats, wide, bottomBar }}
      body={(parts) => <List {...list} {...parts} />}
    />
  );
}
