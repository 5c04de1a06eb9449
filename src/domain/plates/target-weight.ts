import { getDisplayWeight, type Unit } from '@/domain/units';
import { resolveWeightDraft, type WeightDraft } from '@/domain/weight-draft';

/**
 * Returns the weight that a field in `unit` shows, or null if it is empty or
 * invalid. "Exact" refers to this number, not to an unrounded conversion.
 */
export function getTargetWeight(draft: WeightDraft, unit: Unit): number | null {
  const { weightKg } = resolveWeightDraft(draft);

  return weightKg === null ? null : getDisplayWeight(weightKg, unit);
}
