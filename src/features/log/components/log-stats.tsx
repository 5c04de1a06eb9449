import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from '@/components/ui/card';
import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import type { Log } from '@/domain/log-entry';
import { calculateVolumeKg, findBestEntry } from '@/domain/log-stats';
import { NO_VALUE, useLocale } from '@/i18n/locale';
import { allowBreakBeforeUnit } from '@/i18n/weight-formatters';
import { useSetting } from '@/store/store-hooks';
import { SPACE } from '@/theme/metrics';

interface StatTileProps {
  label: string;
  value: string | undefined;
  detail?: string;
  style?: StyleProp<ViewStyle>;
}

function StatTile({ label, value, detail, style }: StatTileProps): ReactNode {
  const { messages } = useLocale();
  const description = [label, value ?? messages.common.noValue, detail]
    .filter(Boolean)
    .join(', ');

  return (
    <Card accessible aria-label={description} style={[styles.tile, style]}>
      <Text variant="caption" color="mutedText">
        {label}
      </Text>
      <SplitRow style={styles.values}>
        <Text variant="heading" isTabular>
          {value ?? NO_VALUE}
        </Text>
        {detail !== undefined && <Text color="mutedText">{detail}</Text>}
      </SplitRow>
    </Card>
  );
}

export function LogStats({ log }: { log: Log }): ReactNode {
  const {
    messages,
    formatEstimate,
    formatExerciseName,
    formatLoggedWeight,
    formatNumber
  } = useLocale();
  const unit = useSetting('unit');
  const bestEntry = findBestEntry(log);
  const isEmpty = log.length === 0;

  return (
    <View style={styles.tiles}>
      <StatTile
        label={messages.log.totalVolume}
        value={
          isEmpty
            ? undefined
            : allowBreakBeforeUnit(
                formatLoggedWeight(calculateVolumeKg(log), unit)
              )
        }
        style={styles.wideTile}
      />
      <StatTile
        label={messages.log.entryCount}
        value={isEmpty ? undefined : formatNumber(log.length)}
      />
      <StatTile
        label={messages.log.bestEstimate}
        value={bestEntry && formatEstimate(bestEntry.e1rmKg, unit)}
        detail={bestEntry && formatExerciseName(bestEntry.exercise)}
        style={styles.fullWidthTile}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: { flexGrow: 1, maxWidth: '100%', gap: 0, paddingVertical: SPACE.md },
  wideTile: { flexGrow: 3 },
  fullWidthTile: { width: '100%' },
  values: { rowGap: 0 }
});
