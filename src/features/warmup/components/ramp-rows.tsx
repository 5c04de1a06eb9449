import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { PressableRow } from '@/components/ui/pressable-row';
import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import type { PlateLoad, PlateResult } from '@/domain/plates/plate-load';
import type { WarmupStep } from '@/domain/warmup/schemes';
import { LoadStatusBadge } from '@/features/plates/components/load-status-badge';
import { PlateTags } from '@/features/plates/components/plate-tags';
import { describeResult, describeStack } from '@/features/plates/plate-text';
import { formatSet } from '@/i18n/format-set';
import { NO_VALUE, useLocale } from '@/i18n/locale';
import { allowBreakBeforeUnit } from '@/i18n/weight-formatters';
import { useEquipment } from '@/store/store-hooks';
import { RADIUS, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

interface WarmupSetRowProps {
  setNumber: number;
  step: WarmupStep;
  load: PlateLoad | undefined;
  onPress: () => void;
}

export function WarmupSetRow({
  setNumber,
  step: { percent, reps },
  load,
  onPress
}: WarmupSetRowProps): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const equipment = useEquipment();
  const { common, plates, warmup } = locale.messages;
  const weightText =
    load &&
    allowBreakBeforeUnit(locale.formatWeight(load.achieved, equipment.unit));
  const labelParts = [
    warmup.set(setNumber),
    `${percent}%`,
    weightText,
    common.repCount(reps),
    load && describeStack(load.perSide, equipment, locale)
  ];

  return (
    <PressableRow
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityHint={plates.showPlatesHint}
      disabled={!load}
      hasChevron={Boolean(load)}
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={styles.marker}>
        <Text variant="strongCaption" color="mutedText" isTabular>
          {setNumber}
        </Text>
      </View>
      <View style={styles.details}>
        <SplitRow>
          <Text
            variant="subheading"
            color={load ? 'text' : 'mutedText'}
            isTabular
          >
            {formatSet(weightText ?? NO_VALUE, reps)}
          </Text>
          <Text color="mutedText" isTabular>
            {percent}%
          </Text>
        </SplitRow>
        {load && <PlateTags stack={load.perSide} />}
      </View>
    </PressableRow>
  );
}

interface WorkingSetRowProps {
  result: PlateResult | undefined;
  onPress: () => void;
}

export function WorkingSetRow({
  result,
  onPress
}: WorkingSetRowProps): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const equipment = useEquipment();
  const { common, plates, warmup } = locale.messages;
  const description = result
    ? describeResult(result, equipment, locale)
    : common.noValue;

  return (
    <PressableRow
      aria-label={`${warmup.workingSet}, ${description}`}
      accessibilityHint={plates.showPlatesHint}
      disabled={!result}
      hasChevron={Boolean(result)}
      onPress={() => onPress()}
      style={[styles.row, styles.workingRow]}
    >
      <View style={[styles.marker, styles.workingMarker]}>
        <Icon icon={Dumbbell} size={16} />
      </View>
      <View style={styles.details}>
        <Text variant="strong">{warmup.workingSet}</Text>
        <SplitRow>
          <Text
            variant="heading"
            color={result ? 'text' : 'mutedText'}
            isTabular
          >
            {result
              ? allowBreakBeforeUnit(
                  locale.formatWeight(result.achieved, equipment.unit)
                )
              : NO_VALUE}
          </Text>
          {result && result.status !== 'exact' && (
            <LoadStatusBadge status={result.status} />
          )}
        </SplitRow>
        {result && <PlateTags stack={result.perSide} />}
      </View>
    </PressableRow>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { gap: SPACE.sm, paddingHorizontal: SPACE.md },
  marker: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.mutedSurface,
    borderRadius: RADIUS.pill
  },
  details: { flex: 1, gap: SPACE.xs },
  workingRow: { backgroundColor: colors.background },
  workingMarker: { borderColor: colors.text, borderWidth: 1.5 }
}));
