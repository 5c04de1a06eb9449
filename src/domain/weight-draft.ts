import {
  parseDecimalInput,
  parseWeightInput,
  type WeightError
} from '@/domain/number-input';
import { convertWeight, getDisplayWeight, type Unit } from '@/domain/units';

/**
 * A weight field's content as it was entered: typed text with its unit, or an
 * exact stored weight. A unit switch changes only how the draft is shown.
 */
export type WeightDraft = { text: string; unit: Unit } | { weightKg: number };

export const EMPTY_WEIGHT_DRAFT: WeightDraft = { text: '', unit: 'kg' };

interface ResolvedWeight {
  /** The unrounded weight, or null if the draft is empty or invalid. */
  weightKg: number | null;
  error: WeightError | null;
}

export function resolveWeightDraft(draft: WeightDraft): ResolvedWeight {
  if ('weightKg' in draft) {
    return { weightKg: draft.weightKg, error: null };
  }

  const { value, error } = parseWeightInput(draft.text, draft.unit);

  return {
    weightKg: value === null ? null : convertWeight(value, draft.unit, 'kg'),
    error
  };
}

/** Returns what a field in `unit` shows: the typed text, or a converted number. */
export function getDraftContent(
  draft: WeightDraft,
  unit: Unit
): string | number {
  if ('weightKg' in draft) {
    return getDisplayWeight(draft.weightKg, unit);
  }

  const { value } = parseDecimalInput(draft.text, Number.MAX_SAFE_INTEGER);

  if (draft.unit === unit || value === null) {
    return draft.text;
  }

  return getDisplayWeight(convertWeight(value, draft.unit, 'kg'), unit);
}
