import FileInput from 'lucide-react-native/icons/file-input';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Save from 'lucide-react-native/icons/save';
import type { ReactNode } from 'react';
import { ActionRow } from '@/components/ui/action-row';
import { ListCard } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useFileActions } from '@/features/backup/hooks/use-file-actions';
import { useLocale } from '@/i18n/locale';
import { useStoreState } from '@/store/store-hooks';

export function BackupSection(): ReactNode {
  const { backup } = useLocale().messages;
  const isLogEmpty = useStoreState(state => state.entries.length === 0);
  const { savingFormat, exportFile, importFile } = useFileActions();

  return (
    <Section title={backup.section}>
      <ListCard>
        <ActionRow
          label={backup.saveBackup}
          description={
            savingFormat === 'backup' ? backup.saving : backup.saveBackupHint
          }
          icon={Save}
          onPress={() => exportFile('backup')}
        />
        <ActionRow
          label={backup.exportCsv}
          description={
            savingFormat === 'csv' ? backup.saving : backup.exportCsvHint
          }
          icon={FileSpreadsheet}
          disabled={isLogEmpty}
          onPress={() => exportFile('csv')}
        />
        <ActionRow
          label={backup.importFile}
          description={backup.importFileHint}
          icon={FileInput}
          onPress={importFile}
        />
      </ListCard>
      <Text variant="caption" color="mutedText">
        {backup.sectionNote}
      </Text>
    </Section>
  );
}
