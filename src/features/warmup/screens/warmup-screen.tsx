import type { ReactNode } from 'react';
import { ListCard } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Stack } from '@/components/ui/stack';
import { SwitchRow } from '@/components/ui/switch-row';
import { WeightField } from '@/components/weight/weight-field';
import { getTargetWeight } from '@/domain/plates/target-weight';
import { WARMUP_SET_COUNTS } from '@/domain/settings';
import { planWarmup } from '@/domain/warmup/warmup-plan';
import { BarWeightRow } from '@/features/plates/components/bar-weight-row';
import { Ramp } from '@/features/warmup/components/ramp';
import { useWorkingWeightDraft } from '@/features/warmup/hooks/use-working-weight-draft';
import { useLocale } from '@/i18n/locale';
import type { TabScreenProps } from '@/lib/routes';
import { useActions, useEquipment, useSetting } from '@/store/store-hooks';

export function WarmupScreen({ route }: TabScreenProps<'Warmup'>): ReactNode {
  const { common, plates, warmup } = useLocale().messages;
  const { updateSettings } = useActions();
  const equipment = useEquipment();
  const setCount = useSetting('warmupSets');
  const fewerPlateChanges = useSetting('fewerPlateChanges');
  const [draft, setDraft] = useWorkingWeightDraft(route.params);
  const workingWeight = getTargetWeight(draft, equipment.unit);
  const plan =
    workingWeight === null
      ? null
      : planWarmup({ workingWeight, setCount, fewerPlateChanges, equipment });

  return (
    <Screen>
      <Stack>
        <WeightField
          label={warmup.workingWeight}
          unit={equipment.unit}
          draft={draft}
          startWeight={equipment.barWeight}
          onChange={setDraft}
        />
        <SegmentedControl
          accessibilityLabel={warmup.setCount}
          options={WARMUP_SET_COUNTS.map(value => ({
            value,
            label: common.setCount(value)
          }))}
          value={setCount}
          onChange={warmupSets => updateSettings({ warmupSets })}
        />
        <Ramp plan={plan} setCount={setCount} />
        <ListCard>
          <BarWeightRow label={plates.barWeight} />
          <SwitchRow
            label={warmup.fewerChanges}
            description={warmup.fewerChangesDescription}
            value={fewerPlateChanges}
            onChange={value => updateSettings({ fewerPlateChanges: value })}
          />
        </ListCard>
      </Stack>
    </Screen>
  );
}
