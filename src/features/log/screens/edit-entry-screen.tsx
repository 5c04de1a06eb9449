import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ControlRow } from '@/components/ui/control-row';
import { Screen } from '@/components/ui/screen';
import { Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { LiftSet, LogEntry } from '@/domain/log-entry';
import { estimateOneRepMax } from '@/domain/one-rep-max';
import { DiscardDialog } from '@/features/log/components/discard-dialog';
import { EntryTimeFields } from '@/features/log/components/entry-time-fields';
import { SetFields } from '@/features/log/components/set-fields';
import { useDeleteEntry } from '@/features/log/hooks/use-delete-entry';
import { useDiscardGuard } from '@/features/log/hooks/use-discard-guard';
import { useEntryEditor } from '@/features/log/hooks/use-entry-editor';
import { NO_VALUE, useLocale } from '@/i18n/locale';
import { useDevice } from '@/lib/device';
import type { StackScreenProps } from '@/lib/routes';
import { useActions, useStoreState, useSetting } from '@/store/store-hooks';

function EstimateRow({ set }: { set: LiftSet | null }): ReactNode {
  const { messages, formatEstimate } = useLocale();
  const unit = useSetting('unit');

  return (
    <ListCard>
      <ControlRow label={messages.oneRepMax.estimate}>
        <Text variant="subheading" isTabular>
          {set
            ? formatEstimate(
                estimateOneRepMax(set.weightKg, set.reps).average,
                unit
              )
            : NO_VALUE}
        </Text>
      </ControlRow>
    </ListCard>
  );
}

function EntryForm({ entry }: { entry: LogEntry }): ReactNode {
  const { common, log, oneRepMax } = useLocale().messages;
  const { playHaptic } = useDevice();
  const { showToast } = useActions();
  const deleteEntry = useDeleteEntry();
  const editor = useEntryEditor(entry);
  const guard = useDiscardGuard(editor.hasChanges);

  function saveAndClose(): void {
    editor.saveChanges();
    playHaptic('save');
    showToast({ text: oneRepMax.saved, tone: 'success' });
    guard.closeScreen();
  }

  function deleteAndClose(): void {
    deleteEntry(entry.id);
    guard.closeScreen();
  }

  return (
    <Screen
      footer={
        <Button
          label={common.save}
          disabled={editor.set === null || editor.isInFuture}
          onPress={saveAndClose}
        />
      }
    >
      <Stack>
        <SetFields
          draft={editor.draft}
          onChange={editor.changeDraft}
          onSelectExercise={({ name }) =>
            editor.changeDraft({ exercise: name })
          }
        />
        <EstimateRow set={editor.set} />
        <EntryTimeFields
          value={editor.time}
          maximumDate={editor.now}
          errorMessage={editor.isInFuture ? log.futureTime : null}
          onChange={editor.changeTime}
        />
      </Stack>
      <Button
        variant="danger"
        icon={Trash}
        label={common.delete}
        onPress={deleteAndClose}
      />
      <DiscardDialog guard={guard} message={log.discardMessage} />
    </Screen>
  );
}

export function EditEntryScreen({
  route
}: StackScreenProps<'EditEntry'>): ReactNode {
  const log = useStoreState(state => state.entries);
  // Read once, so that the form stays visible while the screen closes after Delete.
  const [entry] = useState(() =>
    log.findLast(({ id }) => id === route.params.entryId)
  );

  return entry && <EntryForm entry={entry} />;
}
