import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { LogBrowser } from '@/features/log/components/log-browser';
import { LogStats } from '@/features/log/components/log-stats';
import { useLocale } from '@/i18n/locale';
import type { TabScreenProps } from '@/lib/routes';
import { useFocusedLog } from '@/store/store-hooks';

export function LogScreen({ navigation }: TabScreenProps<'Log'>): ReactNode {
  const { messages } = useLocale();
  const log = useFocusedLog();

  if (log.length === 0) {
    return (
      <Screen>
        <LogStats log={log} />
        <EmptyState
          icon={NotebookText}
          title={messages.log.emptyTitle}
          message={messages.log.emptyMessage}
        >
          <Button
            label={messages.log.emptyAction}
            onPress={() => navigation.navigate('OneRepMax')}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen isScrollable={false}>
      <LogBrowser log={log} />
    </Screen>
  );
}
