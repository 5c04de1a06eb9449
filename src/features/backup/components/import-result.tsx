import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { ImportChanges } from '@/features/backup/hooks/use-import-actions';
import { useLocale } from '@/i18n/locale';
import { useStackNavigation } from '@/lib/routes';
import { useAnnouncement } from '@/lib/use-announcement';

interface ImportResultProps {
  changes: ImportChanges;
  onUndo: () => void;
}

export function ImportResult({
  changes: { addedEntries, settings },
  onUndo
}: ImportResultProps): ReactNode {
  const { backup } = useLocale().messages;
  const navigation = useStackNavigation();
  const message = [
    addedEntries.length > 0 && backup.setsAdded(addedEntries.length),
    settings && backup.settingsRestored
  ]
    .filter(Boolean)
    .join(' ');

  useAnnouncement(message);

  return (
    <EmptyState icon={FileCheck} title={backup.resultTitle} message={message}>
      <Button
        label={backup.openLog}
        onPress={() => navigation.popTo('Tabs', { screen: 'Log' })}
      />
      <Button label={backup.undoImport} variant="secondary" onPress={onUndo} />
    </EmptyState>
  );
}
