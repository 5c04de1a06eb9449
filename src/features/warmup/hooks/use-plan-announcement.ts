import type { Equipment } from '@/domain/equipment';
import type { WarmupPlan } from '@/domain/warmup/warmup-plan';
import { describeResult } from '@/features/plates/plate-text';
import { useLocale, type Locale } from '@/i18n/locale';
import { useChangeAnnouncement } from '@/lib/use-announcement';
import { useEquipment } from '@/store/store-hooks';

function describePlan(
  { sets, workingLoad }: WarmupPlan,
  equipment: Equipment,
  locale: Locale
): string {
  return [
    ...sets.map(({ load }) =>
      locale.formatWeight(load.achieved, equipment.unit)
    ),
    locale.messages.warmup.workingSet,
    describeResult(workingLoad, equipment, locale)
  ].join(', ');
}

/** Announces the loads of `plan` each time that they change. */
export function usePlanAnnouncement(plan: WarmupPlan | null): void {
  const locale = useLocale();
  const equipment = useEquipment();
  useChangeAnnouncement(plan && describePlan(plan, equipment, locale));
}
