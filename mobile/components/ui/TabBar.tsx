import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TABS = [
  { name: 'index', icon: House },
  { name: 'students', icon: Users },
  { name: 'events', icon: CalendarDays },
  { name: 'groups', icon: Layers },
  { name: 'stats', icon: ChartLine },
  { name: 'more', icon: Ellipsis },
] as const;

const ROOM_FOR_LABELS = 320;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  // A label grows only as far as its share of the bar allows.
  const labelScale = Math.min(1.5, Math.max(1, useWindowDimensions().width / ROOM_FOR_LABELS));
  const current = state.routes[state.index]?.name;
  return (
    <View className="items-center border-t border-line bg-card" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" aria-label={t('common.tabs.label')} className="w-full max-w-column flex-row">
        {TABS.map(({ name, icon }) => {
          const active = name === current;
          const tone = active ? 'link' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={active}
              onPress={() => navigation.navigate(name)}
              className="min-h-14 flex-1 items-center justify-center gap-1 pt-1"
            >
              {active && <View className="absolute top-0 h-[3px] w-8 rounded-b-full bg-link" />}
              <Icon as={icon} size={24} tone={tone} strokeWidth={active ? 2.25 : 1.75} />
              <Text
                variant="tiny"
                tone={tone}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={labelScale}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
