import { useState, type ReactNode } from 'react';
import { Dialog } from '@/components/ui/dialog';
import { useLocale } from '@/i18n/locale';

export function CorruptionNotice({
  isRecovered
}: {
  /** Whether the temporary file had a log to replace the corrupt one. */
  isRecovered: boolean;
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
        isRecovered ? recovery.recoveredMessage : recovery.corruptMessage
      }
      closeLabel={recovery.acknowledge}
      onClose={() => setIsOpen(false)}
    />
  );
}
