import { useRef, useState, type ReactNode } from 'react';
import { ListCard } from '@/components/ui/card';
import { Note } from '@/components/ui/note';
import { Sheet, type SheetHandle } from '@/components/ui/sheet';
import type { WarmupSetCount } from '@/domain/settings';
import { WARMUP_SCHEMES } from '@/domain/warmup/schemes';
import {
  getPlanLoads,
  hasRepeatedLoad,
  type WarmupPlan
} from '@/domain/warmup/warmup-plan';
import { PlateBreakdown } from '@/features/plates/components/plate-breakdown';
import { PlateChangeSteps } from '@/features/warmup/components/plate-change-steps';
import {
  WarmupSetRow,
  WorkingSetRow
} from '@/features/warmup/components/ramp-rows';
import { usePlanAnnouncement } from '@/features/warmup/hooks/use-plan-announcement';
import { useLocale } from '@/i18n/locale';

interface RampProps {
  /** Null shows the scheme for `setCount` with dashes for its loads. */
  plan: WarmupPlan | null;
  setCount: WarmupSetCount;
}

/** The sets of a plan, each of which opens a sheet with its plates. */
export function Ramp({ plan, setCount }: RampProps): ReactNode {
  const { common, plates, warmup } = useLocale().messages;
  const sheetRef = useRef<SheetHandle>(null);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const steps = plan?.sets ?? WARMUP_SCHEMES[setCount];
  const loads = plan ? getPlanLoads(plan) : [];
  const selectedStep = steps[selectedIndex];
  const selectedLoad = loads[selectedIndex];
  usePlanAnnouncement(plan);

  function openSheet(index: number): void {
    setSelectedIndex(index);
    sheetRef.current?.present();
  }

  return (
    <>
      {plan?.workingLoad.status === 'aboveInventory' && (
        <Note text={plates.aboveInventory} />
      )}
      <ListCard>
        {steps.map((step, index) => (
          <WarmupSetRow
            key={index}
            setNumber={index + 1}
            step={step}
            load={loads[index]}
            onPress={() => openSheet(index)}
          />
        ))}
        <WorkingSetRow
          result={plan?.workingLoad}
          onPress={() => openSheet(steps.length)}
        />
      </ListCard>
      {hasRepeatedLoad(loads) && <Note text={warmup.sameLoad} />}
      <Sheet
        ref={sheetRef}
        title={
          selectedStep
            ? `${warmup.set(selectedIndex + 1)} · ${common.repCount(selectedStep.reps)}`
            : warmup.workingSet
        }
      >
        {selectedLoad && (
          <>
            <PlateBreakdown
              load={selectedLoad}
              status={selectedStep ? undefined : plan?.workingLoad.status}
            />
            <PlateChangeSteps
              from={loads[selectedIndex - 1]?.perSide ?? []}
              to={selectedLoad.perSide}
            />
          </>
        )}
      </Sheet>
    </>
  );
}
