import type { ReactNode } from 'react';
import { NumberField } from '@/components/ui/number-field';
import { stepInput, type WeightError } from '@/domain/number-input';
import { MAX_WEIGHT, WEIGHT_STEP, type Unit } from '@/domain/units';
import {
  getDraftContent,
  resolveWeightDraft,
  type WeightDraft
} from '@/domain/weight-draft';
import type { Messages } from '@/i18n/en';
import { useLocale } from '@/i18n/locale';

export function getWeightErrorMessage(
  error: WeightError,
  maximumText: string,
  messages: Messages
): string {
  return error === 'aboveMaximum'
    ? messages.fields.weightAboveMaximum(maximumText)
    : messages.fields.weightErrors[error];
}

interface WeightFieldProps {
  label: string;
  unit: Unit;
  draft: WeightDraft;
  /** What + enters in an empty field, if it is more than one step. */
  startWeight?: number;
  onChange: (draft: WeightDraft) => void;
}

export function WeightField({
  label,
  unit,
  draft,
  startWeight = 0,
  onChange
}: WeightFieldProps): ReactNode {
  const { messages, formatFieldNumber, formatWeight } = useLocale();
  const { error } = resolveWeightDraft(draft);
  const content = getDraftContent(draft, unit);
  const text =
    typeof content === 'number' ? formatFieldNumber(content) : content;
  const step = WEIGHT_STEP[unit];
  const increase = text === '' ? Math.max(startWeight, step) : step;
  const maximum = MAX_WEIGHT[unit];
  // The two maximums differ slightly, and a draft is checked in its own unit.
  const draftUnit = 'unit' in draft ? draft.unit : unit;
  const maximumText = formatWeight(MAX_WEIGHT[draftUnit], draftUnit);

  return (
    <NumberField
      label={label}
      unitLabel={messages.common.units[unit]}
      inputMode="decimal"
      text={text}
      errorMessage={
        error && getWeightErrorMessage(error, maximumText, messages)
      }
      decreasedValue={stepInput(text, -step, maximum)}
      increasedValue={stepInput(text, increase, maximum)}
      onChangeText={nextText => onChange({ text: nextText, unit })}
    />
  );
}
