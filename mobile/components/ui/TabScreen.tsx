import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { Animated, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gradients } from '@/constants/theme';
import { Band, titleVariant } from './Band';
import { Column } from './Frame';
import { Icon, type IconType } from './Icon';
import { List, type ListProps } from './List';
import { ScrollBody } from './ScrollBody';
import { type Stat, StatStrip } from './StatStrip';
import { Text } from './Text';
import { BAR_TEXT_SCALE } from './TopBar';

interface HeaderProps {
  title: string;
  subtitle?: string;
  subtitleIcon?: IconType;
  /** Round `IconButton`s. */
  actions?: ReactNode;
  stats?: readonly Stat[];
  gradient?: 'header' | 'home';
  wide?: boolean;
  /** A `BottomBar`, pinned above the tabs. */
  bottomBar?: ReactNode;
}

type Body = (parts: { band: ReactNode; onScroll: ScrollViewProps['onScroll'] }) => ReactNode;

function TabFrame(props: HeaderProps & { body: Body }): ReactElement {
  const { title, subtitle, subtitleIcon, actions, stats, gradient = 'header', wide, bottomBar, body } = props;
  const { top } = useSafeAreaInsets();
  const [scrolled] = useState(() => new Animated.Value(0));
  const [upper, middle, lower] = gradients[gradient];

  // The strip is part of the content, so it slides under the title at the finger's own pace.
  const band = useMemo(
    () =>
      stats && (
        <Band colors={[middle, lower]}>
          <Animated.View
            style={{
              paddingHorizontal: 16,
              paddingBottom: 20,
              opacity: scrolled.interpolate({
                inputRange: [0, 120],
                outputRange: [1, 0],
                extrapolate: 'clamp',
              }),
            }}
          >
            <StatStrip stats={stats} />
          </Animated.View>
        </Band>
      ),
    [stats, middle, lower, scrolled],
  );

  return (
    <Column wide={wide}>
      <LinearGradient colors={stats ? [upper, middle] : gradients[gradient]} style={{ paddingTop: top + 8 }}>
        <View className="flex-row items-center gap-2 pb-4 pl-5 pr-4 pt-1">
          <View className="flex-1 gap-0.5">
            <Text
              variant={titleVariant(title)}
              tone="on-header"
              role="heading"
              maxFontSizeMultiplier={1}
              numberOfLines={2}
            >
              {title}
            </Text>
            {subtitle ? (
              <View className="flex-row items-center gap-1.5">
                {subtitleIcon && <Icon as={subtitleIcon} size={14} tone="gold" />}
                <Text
                  variant="meta"
                  tone="on-header-muted"
                  numberOfLines={2}
                  maxFontSizeMultiplier={BAR_TEXT_SCALE}
                  className="shrink"
                >
                  {subtitle}
                </Text>
              </View>
            ) : null}
          </View>
          {actions}
        </View>
      </LinearGradient>
      {body({ band, onScroll: (event) => scrolled.setValue(event.nativeEvent.contentOffset.y) })}
      {bottomBar}
    </Column>
  );
}

/** A tab whose cards scroll under the gradient header. */
export function TabScreen(
  props: HeaderProps & { onRefresh?: () => unknown; children?: ReactNode },
): ReactElement {
  const { onRefresh, children, ...header } = props;
  return (
    <TabFrame
      {...header}
      body={(parts) => (
        <ScrollBody {...parts} onRefresh={onRefresh}>
          {children}
        </ScrollBody>
      )}
    />
  );
}

/** A tab that is one long list. */
export function TabListScreen<Item>(props: HeaderProps & ListProps<Item>): ReactElement {
  const { title, subtitle, subtitleIcon, actions, stats, gradient, wide, bottomBar, ...list } = props;
  return (
    <TabFrame
      {...{ title, subtitle, subtitleIcon, actions, stats, gradient, wide, bottomBar }}
      body={(parts) => <List {...list} {...parts} />}
    />
  );
}
