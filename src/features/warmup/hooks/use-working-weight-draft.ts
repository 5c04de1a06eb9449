import { useState } from 'react';
import { EMPTY_WEIGHT_DRAFT, type WeightDraft } from '@/domain/weight-draft';
import type { TabParamList } from '@/lib/routes';

/**
 * The working weight field's draft. Each navigation that sends a weight creates
 * a new `params` object, which replaces the draft even if the weight is the same.
 */
export function useWorkingWeightDraft(
  params: TabParamList['Warmup']
): [WeightDraft, (draft: WeightDraft) => void] {
  const [draft, setDraft] = useState(EMPTY_WEIGHT_DRAFT);
  const [appliedParams, setAppliedParams] = useState<typeof params>();

  if (params && params !== appliedParams) {
    setAppliedParams(params);
    setDraft({ weightKg: params.workingWeightKg });
  }

  return [draft, setDraft];
}
