import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import {
  findNearestIndex,
  PLOT_INSET_Y,
  type ChartPoint
} from '@/features/progress/chart-layout';
import { RADIUS } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

/** The axis on which a drag first covers this distance decides between scrub and scroll. */
const ACTIVATION_DISTANCE = 8;
const MARKER_SIZE = 14;

interface ChartScrubberProps {
  points: ChartPoint[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Covers the plot. The cursor consists of views, so moving it does not redraw the SVG. */
export function ChartScrubber({
  points,
  selectedIndex,
  onSelect
}: ChartScrubberProps): ReactNode {
  const styles = useStyles();
  const selectedPoint = points[selectedIndex]!;

  function selectNearestPoint({ x }: { x: number }): void {
    onSelect(findNearestIndex(points, x));
  }

  const pan = Gesture.Pan()
    .withTestId('chart-pan')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(selectNearestPoint)
    .onUpdate(selectNearestPoint);
  const tap = Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .maxDistance(ACTIVATION_DISTANCE)
    .onStart(selectNearestPoint);

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View collapsable={false} style={styles.surface}>
        <View style={[styles.cursor, { left: selectedPoint.x }]} />
        <View
          style={[
            styles.marker,
            { left: selectedPoint.x, top: selectedPoint.y }
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(colors => ({
  surface: { position: 'absolute', inset: 0 },
  cursor: {
    position: 'absolute',
    top: PLOT_INSET_Y,
    bottom: PLOT_INSET_Y,
    width: 1,
    marginLeft: -0.5,
    backgroundColor: colors.mutedText
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    backgroundColor: colors.surface,
    borderColor: colors.accentText,
    borderRadius: RADIUS.pill,
    borderWidth: 3
  }
}));
