import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from '@/components/ui/stack';
import { WeightReadout } from '@/components/weight/weight-readout';
import type { PlateLoad } from '@/domain/plates/plate-load';
import { BarbellDiagram } from '@/features/plates/components/barbell-diagram';
import { useLocale } from '@/i18n/locale';
import { useSetting } from '@/store/store-hooks';

interface LoadedBarbellProps {
  /** Null shows a dash over the empty bar. */
  load: PlateLoad | null;
  /** Shown under the total. */
  badge: ReactNode;
}

/** A load's total weight above its drawing. */
export function LoadedBarbell({ load, badge }: LoadedBarbellProps): ReactNode {
  const { messages, formatWeight } = useLocale();
  const unit = useSetting('unit');
  const weightText = load
    ? formatWeight(load.achieved, unit)
    : messages.common.noValue;

  return (
    <Stack>
      <View style={styles.total}>
        <View
          accessible
          aria-label={`${messages.plates.load}, ${weightText}`}
          style={styles.readout}
        >
          <WeightReadout weight={load && load.achieved} unit={unit} />
        </View>
        {badge}
      </View>
      <BarbellDiagram stack={load?.perSide ?? []} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'center' },
  readout: { alignSelf: 'stretch' }
});
