import Trash from 'lucide-react-native/icons/trash';
import { useEffect, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Toast } from '@/components/ui/toast';
import { useLocale } from '@/i18n/locale';
import { useActions, useAppState } from '@/store/store-hooks';

const UNDO_PERIOD_MS = 5000;

export function UndoToast(): ReactNode {
  const { messages } = useLocale();
  const { undoDeletions, endUndoPeriod } = useActions();
  const deletedCount = useAppState(state => state.deletedEntries.length);

  useEffect(() => {
    if (deletedCount === 0) {
      return;
    }

    const timer = setTimeout(endUndoPeriod, UNDO_PERIOD_MS);

    return () => clearTimeout(timer);
  }, [deletedCount, endUndoPeriod]);

  if (deletedCount === 0) {
    return null;
  }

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
