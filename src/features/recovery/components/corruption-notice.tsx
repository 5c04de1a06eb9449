import { useState, type ReactNode } from 'react';
import { Dialog } from '@/components/ui/dialog';
import { useLocale } from '@/i18n/locale';
import type { CorruptionOutcome } from '@/store/load-initial-state';

export function CorruptionNotice({
  outcome
}: {
  outcome: CorruptionOutcome;
}): ReactNode {
  const { recovery } = useLocale().messages;
  const [isOpen, setIsOpen] = useState(true);

  if (!isOpen) {
    return null;
  }

  return (
    <Dialog
      title={recovery.corruptTitle}
      message={
        outcome === 'recovered'
          ? recovery.recoveredMessage
          : recovery.corruptMessage
      }
      closeLabel={recovery.acknowledge}
      onClose={() => setIsOpen(false)}
    />
  );
}
