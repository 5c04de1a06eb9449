import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/screen';
import { Stack } from '@/components/ui/stack';
import { estimateOneRepMax } from '@/domain/one-rep-max';
import { resolveSetDraft } from '@/domain/set-draft';
import { SetFields } from '@/features/log/components/set-fields';
import { EstimateCard } from '@/features/one-rep-max/components/estimate-card';
import { LastTimeHint } from '@/features/one-rep-max/components/last-time-hint';
import { LoadTable } from '@/features/one-rep-max/components/load-table';
import { SaveSetButton } from '@/features/one-rep-max/components/save-set-button';
import { useSetForm } from '@/features/one-rep-max/hooks/use-set-form';

export function OneRepMaxScreen(): ReactNode {
  const { draft, changeDraft, selectExercise, continueFromEntry } =
    useSetForm();
  const set = resolveSetDraft(draft);
  const estimate = set && estimateOneRepMax(set.weightKg, set.reps);

  return (
    <Screen footer={<SaveSetButton set={set} onSaved={continueFromEntry} />}>
      <Stack>
        <SetFields
          draft={draft}
          onChange={changeDraft}
          onSelectExercise={selectExercise}
        />
        <EstimateCard estimate={estimate} />
        <LastTimeHint exerciseName={draft.exercise} />
      </Stack>
      <LoadTable oneRepMaxKg={estimate && estimate.average} />
    </Screen>
  );
}
