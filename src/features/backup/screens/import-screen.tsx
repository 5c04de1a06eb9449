import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ImportFailureNotice } from '@/features/backup/components/import-failure-notice';
import { ImportPreview } from '@/features/backup/components/import-preview';
import { ImportProgress } from '@/features/backup/components/import-progress';
import { ImportResult } from '@/features/backup/components/import-result';
import { useImportActions } from '@/features/backup/hooks/use-import-actions';
import { useImportSource } from '@/features/backup/hooks/use-import-source';
import { useLocale } from '@/i18n/locale';
import type { StackScreenProps } from '@/lib/routes';

export function ImportScreen({ route }: StackScreenProps<'Import'>): ReactNode {
  const { backup } = useLocale().messages;
  const source = useImportSource(route.params.file);
  const { appliedChanges, applyImport, undoImport } = useImportActions();

  if (appliedChanges) {
    // The footer stays, so that a double tap on Import cannot reach Undo import.
    return (
      <Screen
        footer={<Button label={backup.imported} disabled onPress={() => {}} />}
      >
        <ImportResult changes={appliedChanges} onUndo={undoImport} />
      </Screen>
    );
  }

  switch (source.kind) {
    case 'running':
      return (
        <Screen>
          <ImportProgress label={backup.reading} progress={source.progress} />
        </Screen>
      );
    case 'failure':
      return (
        <Screen>
          <ImportFailureNotice failure={source} />
        </Screen>
      );
    default:
      return <ImportPreview source={source} onImport={applyImport} />;
  }
}
