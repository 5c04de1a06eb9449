import { scaleLinear, scaleTime, type ScaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import type { DailyBest } from '@/domain/progress';
import { getDisplayEstimate, type Unit } from '@/domain/units';
import {
  createTimeTicks,
  type TimeAxisOptions,
  type TimeTick
} from '@/features/progress/time-ticks';

export const PLOT_HEIGHT = 196;
/** Above the top gridline and below the bottom one: half of a label at 200% text. */
export const PLOT_INSET_Y = 18;
export const PLOT_BOTTOM = PLOT_HEIGHT - PLOT_INSET_Y;
/** Keeps the markers of the first and last day inside the plot. */
const PLOT_INSET_X = 8;

/** d3 takes this as a hint, and returns three to five ticks. */
const WEIGHT_TICK_COUNT = 3;
/** Keeps the ticks at whole numbers. */
const MIN_WEIGHT_SPAN = 6;
/** Of the highest estimate, so that a change of 1% does not fill the plot. */
const MIN_WEIGHT_SPAN_RATIO = 0.1;

export interface ChartPoint {
  x: number;
  y: number;
}

export interface ChartLayout {
  width: number;
  /** One for each day. */
  points: ChartPoint[];
  linePath: string;
  areaPath: string;
  /** Evenly spaced from `PLOT_BOTTOM` up to `PLOT_INSET_Y`. */
  weightTicks: { weight: number; y: number }[];
  timeTicks: TimeTick[];
}

function createWeightScale(weights: number[]): ScaleLinear<number, number> {
  const minimum = Math.min(...weights);
  const maximum = Math.max(...weights);
  const minimumSpan = Math.max(
    MIN_WEIGHT_SPAN,
    maximum * MIN_WEIGHT_SPAN_RATIO
  );
  const padding = Math.max(0, minimumSpan - (maximum - minimum)) / 2;

  return scaleLinear()
    .domain([Math.max(0, minimum - padding), maximum + padding])
    .range([PLOT_BOTTOM, PLOT_INSET_Y])
    .nice(WEIGHT_TICK_COUNT);
}

/** Positions `days`, which must not be empty. A single day is centered. */
export function createChartLayout(
  days: readonly DailyBest[],
  unit: Unit,
  axisOptions: TimeAxisOptions
): ChartLayout {
  const weights = days.map(({ entry }) =>
    getDisplayEstimate(entry.e1rmKg, unit)
  );
  const weightScale = createWeightScale(weights);
  const timeScale = scaleTime()
    .domain([days[0]!.date, days.at(-1)!.date])
    .range([PLOT_INSET_X, axisOptions.plotWidth - PLOT_INSET_X]);

  const points = days.map(({ date }, index) => ({
    x: timeScale(date),
    y: weightScale(weights[index]!)
  }));
  const createPath = line<ChartPoint>(
    ({ x }) => x,
    ({ y }) => y
  );
  const linePath = createPath(points)!;

  return {
    width: axisOptions.plotWidth,
    points,
    linePath,
    areaPath: `${linePath}V${PLOT_BOTTOM}H${points[0]!.x}Z`,
    weightTicks: weightScale
      .ticks(WEIGHT_TICK_COUNT)
      .map(weight => ({ weight, y: weightScale(weight) })),
    timeTicks: createTimeTicks(timeScale, axisOptions)
  };
}

/** Returns the index of the point that is horizontally nearest to `x`. */
export function findNearestIndex(points: ChartPoint[], x: number): number {
  return points.findIndex(
    (point, index) => x <= (point.x + (points[index + 1]?.x ?? Infinity)) / 2
  );
}
