import { isUnnamedExercise } from '@/domain/exercise-name';
import type { LiftSet } from '@/domain/log-entry';
import { parseRepsInput } from '@/domain/number-input';
import {
  EMPTY_WEIGHT_DRAFT,
  resolveWeightDraft,
  type WeightDraft
} from '@/domain/weight-draft';

/** The content of the three fields that describe a set. */
export interface SetDraft {
  exercise: string;
  weight: WeightDraft;
  repsText: string;
}

export const EMPTY_SET_DRAFT: SetDraft = {
  exercise: '',
  weight: EMPTY_WEIGHT_DRAFT,
  repsText: ''
};

export function createSetDraft({
  exercise,
  weightKg,
  reps
}: LiftSet): SetDraft {
  return {
    exercise: isUnnamedExercise(exercise) ? '' : exercise,
    weight: { weightKg },
    repsText: String(reps)
  };
}

/** Returns null if the weight or the reps are empty or invalid. */
export function resolveSetDraft(draft: SetDraft): LiftSet | null {
  const { weightKg } = resolveWeightDraft(draft.weight);
  const reps = parseRepsInput(draft.repsText).value;

  return weightKg === null || reps === null
    ? null
    : { exercise: draft.exercise, weightKg, reps };
}
