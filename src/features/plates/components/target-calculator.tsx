import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { WeightField } from '@/components/weight/weight-field';
import { calculatePlateLoad } from '@/domain/plates/plate-load';
import { getTargetWeight } from '@/domain/plates/target-weight';
import type { WeightDraft } from '@/domain/weight-draft';
import { LoadedBarbell } from '@/features/plates/components/loaded-barbell';
import { PlateBreakdown } from '@/features/plates/components/plate-breakdown';
import { describeResult } from '@/features/plates/plate-text';
import { useLocale } from '@/i18n/locale';
import { useChangeAnnouncement } from '@/lib/use-announcement';
import { useEquipment } from '@/store/store-hooks';

interface TargetCalculatorProps {
  draft: WeightDraft;
  onChange: (draft: WeightDraft) => void;
}

/** Turns a target weight into plates. */
export function TargetCalculator({
  draft,
  onChange
}: TargetCalculatorProps): ReactNode {
  const locale = useLocale();
  const equipment = useEquipment();
  const { plates } = locale.messages;
  const targetWeight = getTargetWeight(draft, equipment.unit);
  const result =
    targetWeight === null ? null : calculatePlateLoad(targetWeight, equipment);
  useChangeAnnouncement(result && describeResult(result, equipment, locale));

  return (
    <>
      <WeightField
        label={plates.targetWeight}
        unit={equipment.unit}
        draft={draft}
        startWeight={equipment.barWeight}
        onChange={onChange}
      />
      <Card>
        {result ? (
          <PlateBreakdown load={result} status={result.status} />
        ) : (
          <LoadedBarbell
            load={null}
            badge={<Badge label={plates.targetPrompt} tone="neutral" />}
          />
        )}
      </Card>
    </>
  );
}
