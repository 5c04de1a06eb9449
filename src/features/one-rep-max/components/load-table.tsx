import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListCard } from '@/components/ui/card';
import { PressableRow } from '@/components/ui/pressable-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { SheetHandle } from '@/components/ui/sheet';
import { SplitRow } from '@/components/ui/split-row';
import { Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import {
  estimateRepMax,
  PERCENT_TABLE_PERCENTS,
  REP_MAX_TABLE_REPS
} from '@/domain/one-rep-max';
import {
  LoadSheet,
  type SelectedLoad
} from '@/features/one-rep-max/components/load-sheet';
import type { Messages } from '@/i18n/en';
import { NO_VALUE, useLocale } from '@/i18n/locale';
import { useSetting } from '@/store/store-hooks';

const TABLE_KINDS = ['repMax', 'percent'] as const;
type TableKind = (typeof TABLE_KINDS)[number];

interface TableRow {
  label: string;
  loadKg: number | null;
}

function createRows(
  kind: TableKind,
  oneRepMaxKg: number | null,
  { common }: Messages
): TableRow[] {
  if (kind === 'percent') {
    return PERCENT_TABLE_PERCENTS.map(percent => ({
      label: `${percent}%`,
      loadKg: oneRepMaxKg && (oneRepMaxKg * percent) / 100
    }));
  }

  return REP_MAX_TABLE_REPS.map(reps => ({
    label: common.repCount(reps),
    loadKg: oneRepMaxKg && estimateRepMax(oneRepMaxKg, reps)
  }));
}

interface LoadRowProps extends TableRow {
  onSelect: (load: SelectedLoad) => void;
}

function LoadRow({ label, loadKg, onSelect }: LoadRowProps): ReactNode {
  const { messages, formatEstimate } = useLocale();
  const unit = useSetting('unit');
  const hasLoad = loadKg !== null;
  const loadText = hasLoad ? formatEstimate(loadKg, unit) : null;

  return (
    <PressableRow
      aria-label={`${label}, ${loadText ?? messages.common.noValue}`}
      accessibilityHint={messages.plates.showPlatesHint}
      disabled={!hasLoad}
      hasChevron={hasLoad}
      onPress={hasLoad ? () => onSelect({ label, loadKg }) : null}
    >
      <SplitRow style={styles.cells}>
        <Text>{label}</Text>
        <Text variant="strong" color={hasLoad ? 'text' : 'mutedText'} isTabular>
          {loadText ?? NO_VALUE}
        </Text>
      </SplitRow>
    </PressableRow>
  );
}

/** Rep maxes or percentages of the estimate. A row opens the plates for its load. */
export function LoadTable({
  oneRepMaxKg
}: {
  oneRepMaxKg: number | null;
}): ReactNode {
  const { messages } = useLocale();
  const sheetRef = useRef<SheetHandle>(null);
  const [kind, setKind] = useState<TableKind>('repMax');
  const [selectedLoad, setSelectedLoad] = useState<SelectedLoad | null>(null);

  function openSheet(load: SelectedLoad): void {
    setSelectedLoad(load);
    sheetRef.current?.present();
  }

  return (
    <Stack>
      <SegmentedControl
        accessibilityLabel={messages.oneRepMax.loadTable}
        options={TABLE_KINDS.map(value => ({
          value,
          label: messages.oneRepMax.loadTables[value]
        }))}
        value={kind}
        onChange={setKind}
      />
      <ListCard>
        {createRows(kind, oneRepMaxKg, messages).map(row => (
          <LoadRow key={row.label} {...row} onSelect={openSheet} />
        ))}
      </ListCard>
      <LoadSheet ref={sheetRef} load={selectedLoad} />
    </Stack>
  );
}

const styles = StyleSheet.create({ cells: { flex: 1 } });
