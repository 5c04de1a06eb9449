import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { NumberField } from '@/components/ui/number-field';
import { getWeightErrorMessage } from '@/components/weight/weight-field';
import { parseDecimalInput } from '@/domain/number-input';
import { roundHalfUp } from '@/domain/rounding';
import type { Unit } from '@/domain/units';
import { useLocale } from '@/i18n/locale';

interface Edit {
  text: string;
  /** The setting before the first keystroke. */
  initialWeight: number;
  /** The setting that `text` produced. */
  weight: number;
}

interface WeightSettingFieldProps {
  label: string;
  unit: Unit;
  weight: number;
  maximum: number;
  step: number;
  /** Whether an empty field means 0. */
  isOptional?: boolean;
  onChange: (weight: number) => void;
}

/**
 * Edits a stored weight from 0 to `maximum`. A valid number applies at once.
 * Other text restores the initial weight, so "150" does not leave 15 stored.
 */
export function WeightSettingField({
  label,
  unit,
  weight,
  maximum,
  step,
  isOptional = false,
  onChange
}: WeightSettingFieldProps): ReactNode {
  const { messages, formatFieldNumber, formatWeight } = useLocale();
  const [edit, setEdit] = useState<Edit | null>(null);
  const text = edit?.text ?? formatFieldNumber(weight);
  const { error } = parseDecimalInput(text, maximum);

  // Another control changed the setting.
  if (edit && edit.weight !== weight) {
    setEdit(null);
  }

  function changeText(nextText: string): void {
    const initialWeight = edit?.initialWeight ?? weight;
    const isCleared = isOptional && nextText.trim() === '';
    const nextWeight = isCleared
      ? 0
      : (parseDecimalInput(nextText, maximum).value ?? initialWeight);
    setEdit({ text: nextText, initialWeight, weight: nextWeight });
    onChange(nextWeight);
  }

  function getSteppedWeight(delta: number): number | null {
    const nextWeight = Math.min(
      Math.max(roundHalfUp(weight + delta, 0.01), 0),
      maximum
    );

    return nextWeight === weight ? null : nextWeight;
  }

  // The input's focus event bubbles here, and ends an edit made with − or +.
  return (
    <View onFocus={() => setEdit(null)}>
      <NumberField
        label={label}
        unitLabel={messages.common.units[unit]}
        inputMode="decimal"
        text={text}
        errorMessage={
          error &&
          messages.plates.weightKept(
            getWeightErrorMessage(error, formatWeight(maximum, unit), messages),
            formatWeight(weight, unit)
          )
        }
        decreasedValue={getSteppedWeight(-step)}
        increasedValue={getSteppedWeight(step)}
        onChangeText={changeText}
        onBlur={() => setEdit(null)}
      />
    </View>
  );
}
