import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import type { Plot } from '@ymd/core/trends/chart';
import { fonts } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { axisDate, WEEKS_IN_A_YEAR } from '@/lib/figures';
import { type ChartData, type ChartLine, STROKES } from './chartLine';

/** Past this many weeks, a dot on each would only thicken the line. */
const MOST_DOTS = 16;
const LABEL_WIDTH = 80;

interface SeriesProps {
  plot: Plot;
  line: Omit<ChartLine, 'label'>;
  /** The position of this unfinished week, or -1. */
  soFar: number;
}

export function Series({ plot, line, soFar }: SeriesProps): ReactElement {
  const { colors } = useTheme();
  const color = colors[line.color];
  // Last year's line has no unfinished week.
  const open = line.stroke === 'dashed' ? -1 : soFar;
  const openValue = line.values[open] ?? null;
  const settled = line.values.map((value, week) => (week === open ? null : value));
  const dotted = line.stroke === 'main' && plot.weeks <= MOST_DOTS;
  const dots = dotted
    ? settled.flatMap((value, week) => (value === null ? [] : week))
    : plot.loneWeeks(settled);
  const pen = { stroke: color, fill: 'none', strokeLinejoin: 'round', strokeLinecap: 'round' } as const;
  const stroke = plot.weeks > 150 && line.stroke !== 'dashed' ? STROKES.thin : STROKES[line.stroke];
  return (
    <G>
      {line.stroke === 'main' && <Path d={plot.area(settled)} fill={color} fillOpacity={0.1} />}
      <Path d={plot.line(settled)} {...pen} {...stroke} />
      {dots.map((week) => (
        <Circle
          key={week}
          cx={plot.x(week)}
          cy={plot.y(settled[week] as number)}
          r={stroke.strokeWidth + 0.5}
          fill={color}
        />
      ))}
      {openValue !== null && (
        <>
          <Path
            d={plot.line(
              line.values.map((value, week) => (week === open || week === open - 1 ? value : null)),
            )}
            {...pen}
            {...STROKES.thin}
            strokeOpacity={0.4}
          />
          <Circle
            cx={plot.x(open)}
            cy={plot.y(openValue)}
            r={4}
            fill={colors.card}
            stroke={color}
            strokeWidth={2}
          />
        </>
      )}
    </G>
  );
}

interface Props extends Pick<ChartData, 'weeks' | 'lines'> {
  plot: Plot;
  width: number;
  height: number;
}

/** Everything in a chart that stays put while a finger moves over it. */
export function ChartCanvas({ plot, width, height, weeks, lines }: Props): ReactElement {
  const { colors } = useTheme();
  const { left, right, bottom } = plot.frame;
  const type = { fill: colors.muted, fontSize: 11, fontFamily: fonts.medium };
  const soFar = weeks.findIndex(({ partial }) => partial);
  const flags = weeks.map(({ eventsWithoutRoll }, week) =>
    eventsWithoutRoll > 0 ? `M${plot.x(week)} ${bottom + 2}l3.5 6h-7Z` : '',
  );
  return (
    <Svg width={width} height={height}>
      {plot.ticks.map((tick) => (
        <G key={tick}>
          <Line x1={left} x2={right} y1={plot.y(tick)} y2={plot.y(tick)} stroke={colors.line} />
          <Text x={left - 8} y={plot.y(tick) + 4} textAnchor="end" {...type}>
            {tick.toLocaleString('en')}
          </Text>
        </G>
      ))}
      {plot.labelledWeeks(Math.floor((right - left) / LABEL_WIDTH) + 1).map((week) => (
        <Text
          key={week}
          x={Math.min(plot.x(week), width - (weeks.length > WEEKS_IN_A_YEAR ? 26 : 20))}
          y={height - 2}
          textAnchor="middle"
          {...type}
        >
          {axisDate(weeks, week)}
        </Text>
      ))}
      <Path d={flags.join('')} fill={colors.accent} />
      {[...lines].reverse().map((line, index) => (
        <Series key={index} plot={plot} line={line} soFar={soFar} />
      ))}
    </Svg>
  );
}
