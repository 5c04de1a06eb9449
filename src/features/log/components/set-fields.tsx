import type { ReactNode } from 'react';
import { Stack } from '@/components/ui/stack';
import { WeightField } from '@/components/weight/weight-field';
import { NumberField } from '@/components/ui/number-field';
import { TextField } from '@/components/ui/text-field';
import { MAX_EXERCISE_NAME_LENGTH } from '@/domain/exercise-name';
import type { Exercise } from '@/domain/exercises';
import { parseRepsInput, stepInput } from '@/domain/number-input';
import { MAX_REPS } from '@/domain/one-rep-max';
import type { SetDraft } from '@/domain/set-draft';
import { ExerciseSuggestions } from '@/features/log/components/exercise-suggestions';
import { useLocale } from '@/i18n/locale';
import { useSetting } from '@/store/store-hooks';

interface RepsFieldProps {
  text: string;
  onChangeText: (text: string) => void;
}

function RepsField({ text, onChangeText }: RepsFieldProps): ReactNode {
  const { fields } = useLocale().messages;
  const { error } = parseRepsInput(text);
  // Stepping from "5.5" would give another invalid value.
  const steppedText = error === 'notAnInteger' ? '' : text;

  return (
    <NumberField
      label={fields.reps}
      inputMode="numeric"
      text={text}
      errorMessage={error && fields.repsErrors[error]}
      decreasedValue={stepInput(steppedText, -1, MAX_REPS)}
      increasedValue={stepInput(steppedText, 1, MAX_REPS)}
      onChangeText={onChangeText}
    />
  );
}

interface SetFieldsProps {
  draft: SetDraft;
  onChange: (changes: Partial<SetDraft>) => void;
  onSelectExercise: (exercise: Exercise) => void;
}

export function SetFields({
  draft,
  onChange,
  onSelectExercise
}: SetFieldsProps): ReactNode {
  const { fields } = useLocale().messages;
  const unit = useSetting('unit');

  return (
    <Stack>
      <TextField
        label={fields.exercise}
        placeholder={fields.exercisePlaceholder}
        maxLength={MAX_EXERCISE_NAME_LENGTH}
        text={draft.exercise}
        onChangeText={exercise => onChange({ exercise })}
      />
      <ExerciseSuggestions text={draft.exercise} onSelect={onSelectExercise} />
      <WeightField
        label={fields.weight}
        unit={unit}
        draft={draft.weight}
        onChange={weight => onChange({ weight })}
      />
      <RepsField
        text={draft.repsText}
        onChangeText={repsText => onChange({ repsText })}
      />
    </Stack>
  );
}
