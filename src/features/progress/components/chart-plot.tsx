import type { ReactNode } from 'react';
import {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  Stop,
  Svg
} from 'react-native-svg';
import {
  PLOT_BOTTOM,
  PLOT_HEIGHT,
  type ChartLayout
} from '@/features/progress/chart-layout';
import { useTheme } from '@/theme/theme';

/** With less width for each day, dots would merge, so only a thinner line is drawn. */
const MIN_WIDTH_PER_DOT = 8;
const TICK_MARK_LENGTH = 6;

export function ChartPlot({ layout }: { layout: ChartLayout }): ReactNode {
  const { colors } = useTheme();
  const { width, points, linePath, areaPath, weightTicks, timeTicks } = layout;
  const hasDots = width / points.length >= MIN_WIDTH_PER_DOT;

  return (
    <Svg width="100%" height={PLOT_HEIGHT}>
      <Defs>
        <LinearGradient id="chart-area" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0.18} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {weightTicks.map(({ weight, y }) => (
        <Line key={weight} x2={width} y1={y} y2={y} stroke={colors.divider} />
      ))}
      {timeTicks.map(({ x }) => (
        <Line
          key={x}
          x1={x}
          x2={x}
          y1={PLOT_BOTTOM}
          y2={PLOT_BOTTOM + TICK_MARK_LENGTH}
          stroke={colors.mutedText}
        />
      ))}
      <Path d={areaPath} fill="url(#chart-area)" />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.accentText}
        strokeLinejoin="round"
        strokeWidth={hasDots ? 2 : 1.5}
      />
      {hasDots &&
        points.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={3} fill={colors.accentText} />
        ))}
    </Svg>
  );
}
