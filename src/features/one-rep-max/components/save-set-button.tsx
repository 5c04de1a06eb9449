import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import type { LiftSet } from '@/domain/log-entry';
import { useLocale } from '@/i18n/locale';
import { useDevice } from '@/lib/device';
import { useActions } from '@/store/store-hooks';

interface SaveSetButtonProps {
  /** Null disables the button. */
  set: LiftSet | null;
  onSaved: () => void;
}

export function SaveSetButton({ set, onSaved }: SaveSetButtonProps): ReactNode {
  const { oneRepMax } = useLocale().messages;
  const { logSet, showToast } = useActions();
  const { playHaptic } = useDevice();

  function saveSet(): void {
    const outcome = set && logSet(set);

    if (outcome === null || outcome === 'duplicate') {
      return;
    }

    playHaptic('save');
    showToast(
      outcome === 'record'
        ? { text: oneRepMax.savedRecord, tone: 'record' }
        : { text: oneRepMax.saved, tone: 'success' }
    );
    onSaved();
  }

  return (
    <Button label={oneRepMax.save} disabled={set === null} onPress={saveSet} />
  );
}
