import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import {
  PLOT_HEIGHT,
  PLOT_INSET_Y,
  type ChartLayout
} from '@/features/progress/chart-layout';
import type { TimeTick } from '@/features/progress/time-ticks';
import { useLocale } from '@/i18n/locale';
import { SPACE } from '@/theme/metrics';

// The labels are not SVG text, which would ignore the system's text size.

export function WeightAxis({
  ticks
}: {
  ticks: ChartLayout['weightTicks'];
}): ReactNode {
  const { formatNumber } = useLocale();

  return (
    <View style={styles.weightAxis}>
      {ticks.map(({ weight }) => (
        <View key={weight} style={styles.weightLabel}>
          <Text variant="caption" color="mutedText" isTabular>
            {formatNumber(weight)}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface TimeAxisProps {
  ticks: TimeTick[];
  onMeasureDigit: (digitWidth: number) => void;
}

export function TimeAxis({ ticks, onMeasureDigit }: TimeAxisProps): ReactNode {
  return (
    <View style={styles.timeAxis}>
      {/* This invisible digit also gives the axis its height. */}
      <Text
        aria-hidden
        variant="caption"
        onLayout={event => onMeasureDigit(event.nativeEvent.layout.width)}
        style={styles.sampleDigit}
        testID="chart-digit"
      >
        0
      </Text>
      {ticks.map(({ x, label, labelLeft, labelWidth }) => (
        <Text
          key={x}
          variant="caption"
          color="mutedText"
          style={[styles.timeLabel, { left: labelLeft, width: labelWidth }]}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weightAxis: {
    height: PLOT_HEIGHT,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between'
  },
  weightLabel: { height: 2 * PLOT_INSET_Y, justifyContent: 'center' },
  timeAxis: { marginTop: -SPACE.sm, alignItems: 'flex-start' },
  sampleDigit: { opacity: 0 },
  timeLabel: { position: 'absolute', textAlign: 'center' }
});
