import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { EmptyState } from '@/components/ui/empty-state';
import { MessagePage } from '@/features/recovery/components/message-page';
import { useLocale } from '@/i18n/locale';
import type { LoadFailure } from '@/store/load-initial-state';

interface LoadFailureScreenProps {
  failure: LoadFailure;
  isLoading: boolean;
  onRetry: () => void;
  onStartEmpty: () => void;
}

export function LoadFailureScreen({
  failure,
  isLoading,
  onRetry,
  onStartEmpty
}: LoadFailureScreenProps): ReactNode {
  const { common, recovery } = useLocale().messages;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <MessagePage>
      <EmptyState
        icon={TriangleAlert}
        title={recovery[failure].title}
        message={recovery[failure].message}
      >
        <Button label={common.retry} disabled={isLoading} onPress={onRetry} />
        <Button
          label={recovery.startEmpty}
          variant="secondary"
          disabled={isLoading}
          onPress={() => setIsConfirming(true)}
        />
      </EmptyState>
      {isConfirming && (
        <Dialog
          title={recovery.startEmptyTitle}
          message={recovery.startEmptyMessage}
          action={{
            label: recovery.startEmptyConfirm,
            variant: 'danger',
            onPress: onStartEmpty
          }}
          closeLabel={common.cancel}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </MessagePage>
  );
}
