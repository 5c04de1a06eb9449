import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { MessagePage } from '@/features/recovery/components/message-page';
import { useLocale } from '@/i18n/locale';

export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { messages } = useLocale();

  return (
    <MessagePage>
      <EmptyState
        icon={TriangleAlert}
        title={messages.recovery.crashTitle}
        message={messages.recovery.crashMessage}
      >
        <Button label={messages.common.retry} onPress={onRetry} />
      </EmptyState>
    </MessagePage>
  );
}
