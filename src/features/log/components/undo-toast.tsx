import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Toast } from '@/components/ui/toast';
import { useLocale } from '@/i18n/locale';
import { useDevice } from '@/lib/device';
import { useActions, useStoreState } from '@/store/store-hooks';

const UNDO_PERIOD_MS = 5000;
/** Moving a screen reader's focus to the button takes longer than a tap. */
const SCREEN_READER_UNDO_PERIOD_MS = 30_000;

function useUndoPeriodMs(): number {
  const { isScreenReaderEnabled } = useDevice();
  const [hasScreenReader, setHasScreenReader] = useState(false);

  useEffect(() => {
    void isScreenReaderEnabled().then(setHasScreenReader);
  }, [isScreenReaderEnabled]);

  return hasScreenReader ? SCREEN_READER_UNDO_PERIOD_MS : UNDO_PERIOD_MS;
}

function OpenUndoToast({ deletedCount }: { deletedCount: number }): ReactNode {
  const { messages } = useLocale();
  const { undoDeletions, endUndoPeriod } = useActions();
  const periodMs = useUndoPeriodMs();

  // Each further deletion restarts the period.
  useEffect(() => {
    const timer = setTimeout(endUndoPeriod, periodMs);

    return () => clearTimeout(timer);
  }, [deletedCount, periodMs, endUndoPeriod]);

  return (
    <Toast
      message={messages.log.deleted(deletedCount)}
      icon={Trash}
      iconColor="mutedText"
    >
      <Button
        variant="plain"
        label={messages.common.undo}
        onPress={undoDeletions}
      />
    </Toast>
  );
}

export function UndoToast(): ReactNode {
  const deletedCount = useStoreState(state => state.deletedEntries.length);

  return deletedCount > 0 && <OpenUndoToast deletedCount={deletedCount} />;
}
