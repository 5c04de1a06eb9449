import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import type { DailyBest } from '@/domain/progress';
import {
  createChartLayout,
  PLOT_HEIGHT
} from '@/features/progress/chart-layout';
import {
  TimeAxis,
  WeightAxis
} from '@/features/progress/components/chart-axes';
import { ChartPlot } from '@/features/progress/components/chart-plot';
import { ChartScrubber } from '@/features/progress/components/chart-scrubber';
import { useLocale } from '@/i18n/locale';
import { useSetting } from '@/store/store-hooks';
import { SPACE } from '@/theme/metrics';

interface EstimateChartProps {
  days: readonly DailyBest[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function EstimateChart({
  days,
  selectedIndex,
  onSelect
}: EstimateChartProps): ReactNode {
  const locale = useLocale();
  const unit = useSetting('unit');
  const [plotWidth, setPlotWidth] = useState(0);
  const [digitWidth, setDigitWidth] = useState(0);

  const isMeasured = plotWidth > 0 && digitWidth > 0;
  const layout = createChartLayout(days, unit, {
    plotWidth,
    digitWidth,
    locale
  });

  return (
    <View>
      <Text variant="caption" color="mutedText">
        {locale.messages.common.units[unit]}
      </Text>
      <View style={styles.columns}>
        <WeightAxis ticks={layout.weightTicks} />
        <View style={styles.plotColumn}>
          <View
            onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
            style={styles.plot}
            testID="chart-plot"
          >
            {isMeasured && (
              <>
                <ChartPlot layout={layout} />
                <ChartScrubber
                  points={layout.points}
                  selectedIndex={selectedIndex}
                  onSelect={onSelect}
                />
              </>
            )}
          </View>
          <TimeAxis
            ticks={isMeasured ? layout.timeTicks : []}
            onMeasureDigit={setDigitWidth}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACE.sm },
  plotColumn: { flex: 1 },
  plot: { height: PLOT_HEIGHT }
});
