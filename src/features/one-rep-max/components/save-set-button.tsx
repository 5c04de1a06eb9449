import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import type { LiftSet, LogEntry } from '@/domain/log-entry';
import { useLocale } from '@/i18n/locale';
import { useDevice } from '@/lib/device';
import { useActions } from '@/store/store-hooks';

interface SaveSetButtonProps {
  /** Null disables the button. */
  set: LiftSet | null;
  onSaved: (entry: LogEntry) => void;
}

export function SaveSetButton({ set, onSaved }: SaveSetButtonProps): ReactNode {
  const { oneRepMax } = useLocale().messages;
  const { logSet, showToast } = useActions();
  const { playHaptic } = useDevice();

  function saveSet(): void {
    const result = set && logSet(set);

    if (result === null) {
      return;
    }

    playHaptic('save');
    showToast(
      result.isRecord
        ? { text: oneRepMax.savedRecord, tone: 'record' }
        : { text: oneRepMax.saved, tone: 'success' }
    );
    onSaved(result.entry);
  }

  return (
    <Button label={oneRepMax.save} disabled={set === null} onPress={saveSet} />
  );
}
