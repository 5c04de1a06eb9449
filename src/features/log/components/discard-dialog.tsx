import type { ReactNode } from 'react';
import { Dialog } from '@/components/ui/dialog';
import type { DiscardGuard } from '@/features/log/hooks/use-discard-guard';
import { useLocale } from '@/i18n/locale';

interface DiscardDialogProps {
  guard: DiscardGuard;
  /** Names what is not saved. */
  message: string;
}

/** Asks whether to leave, while `guard` blocks a back action. */
export function DiscardDialog({
  guard,
  message
}: DiscardDialogProps): ReactNode {
  const { log } = useLocale().messages;

  return (
    guard.isConfirming && (
      <Dialog
        title={log.discardTitle}
        message={message}
        action={{
          label: log.discard,
          variant: 'danger',
          onPress: guard.confirmDiscard
        }}
        closeLabel={log.keepEditing}
        onClose={guard.cancelDiscard}
      />
    )
  );
}
