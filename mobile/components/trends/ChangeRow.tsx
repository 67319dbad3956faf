import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SliceChange } from '@ymd/core/contract/trends';
import { tenths } from '@ymd/core/trends/chart';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ChartLine, ChartWeek } from '@/components/charts/chartLine';
import { Sparkline } from '@/components/charts/Sparkline';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/Menu';
import { useCramped, useRoomForText } from '@/hooks/useTextScale';
import { directionOf, formatFigure } from '@/lib/figures';
import { DIRECTIONS } from './Verdict';

/** On a narrower screen, or with larger text, the words need the room. */
const ROOM_FOR_LINE = 360;

interface Props {
  row: SliceChange;
  weeks: readonly ChartWeek[];
  line?: ChartLine;
  onPress?: () => void;
}

/** One row of a breakdown, with its own line picked out of the chart. */
export function ChangeRow({ row, weeks, line, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const roomForLine = useRoomForText() >= ROOM_FOR_LINE;
  const cramped = useCramped();
  const figures = { now: formatFigure(row.average), before: formatFigure(row.previous) };
  // From the figures as they are shown, so that the row's own subtraction comes out right.
  const change = tenths(row.average ?? 0) - tenths(row.previous ?? 0);
  const direction = directionOf(change);
  const verdict =
    row.change !== null && t(`trends.breakdown.${direction}`, { change: formatFigure(Math.abs(change)) });
  return (
    <MenuRow
      label={row.label}
      detail={t(row.previous === null ? 'trends.breakdown.noEarlier' : 'trends.breakdown.fromTo', figures)}
      value={(cramped && verdict) || undefined}
      trailing={
        <View className="-mr-1.5 flex-row items-center gap-1">
          {line && roomForLine && (
            <View className="w-14">
              <Sparkline weeks={weeks} values={line.values} color={line.color} stroke="thin" height={36} />
            </View>
          )}
          {verdict && !cramped && (
            <View className="min-w-24 items-end">
              <Badge {...DIRECTIONS[direction]} label={verdict} />
            </View>
          )}
          <View className="w-[18px]">{onPress && <Icon as={ChevronRight} size={18} tone="outline" />}</View>
        </View>
      }
      onPress={onPress}
    />
  );
}
