import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Screen } from '@/components/ui/screen';
import { Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { MAX_EXERCISE_NAME_LENGTH } from '@/domain/exercise-name';
import { DiscardDialog } from '@/features/log/components/discard-dialog';
import { useDiscardGuard } from '@/features/log/hooks/use-discard-guard';
import { useRenameForm } from '@/features/progress/hooks/use-rename-form';
import { useLocale } from '@/i18n/locale';
import { useDevice } from '@/lib/device';
import type { StackScreenProps } from '@/lib/routes';
import { useActions } from '@/store/store-hooks';

export function RenameExerciseScreen({
  route
}: StackScreenProps<'RenameExercise'>): ReactNode {
  const { exerciseName } = route.params;
  const { messages, formatExerciseName } = useLocale();
  const { common, progress } = messages;
  const { playHaptic } = useDevice();
  const { showToast } = useActions();
  const form = useRenameForm(exerciseName);
  const guard = useDiscardGuard(form.hasNewName);
  const [isConfirmingMerge, setIsConfirmingMerge] = useState(false);

  function saveAndClose(): void {
    form.saveName();
    playHaptic('save');
    showToast({
      text: form.mergeTarget ? progress.merged : progress.renamed,
      tone: 'success'
    });
    guard.closeScreen();
  }

  const submitName = form.mergeTarget
    ? () => setIsConfirmingMerge(true)
    : saveAndClose;

  return (
    <Screen
      footer={
        <Button
          label={common.save}
          disabled={!form.hasNewName}
          onPress={submitName}
        />
      }
    >
      <Stack>
        <TextField
          autoFocus
          label={progress.name}
          maxLength={MAX_EXERCISE_NAME_LENGTH}
          text={form.text}
          onChangeText={form.changeText}
          onSubmitEditing={form.hasNewName ? submitName : undefined}
        />
        <Text variant="caption" color="mutedText">
          {progress.renameNote(
            form.entryCount,
            formatExerciseName(exerciseName)
          )}
        </Text>
      </Stack>
      {isConfirmingMerge && form.mergeTarget && (
        <Dialog
          title={progress.mergeTitle}
          message={progress.mergeMessage(
            form.entryCount,
            formatExerciseName(exerciseName),
            formatExerciseName(form.mergeTarget.name)
          )}
          action={{
            label: progress.merge,
            variant: 'primary',
            onPress: saveAndClose
          }}
          closeLabel={common.cancel}
          onClose={() => setIsConfirmingMerge(false)}
        />
      )}
      <DiscardDialog guard={guard} message={progress.discardMessage} />
    </Screen>
  );
}
