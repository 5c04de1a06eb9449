import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useFileActions } from '@/features/backup/hooks/use-file-actions';
import {
  MAX_ENTRY_COUNT,
  MAX_FILE_MEGABYTES,
  type ImportFailure
} from '@/features/backup/import-failure';
import type { Messages } from '@/i18n/en';
import { useLocale } from '@/i18n/locale';
import { useAnnouncement } from '@/lib/use-announcement';

function describeFailure(
  failure: ImportFailure,
  { failureMessages }: Messages['backup']
): string {
  switch (failure.reason) {
    case 'tooLarge':
      return failureMessages.tooLarge(MAX_FILE_MEGABYTES);
    case 'tooManyEntries':
      return failureMessages.tooManyEntries(MAX_ENTRY_COUNT);
    case 'unclosedQuote':
      return failureMessages.unclosedQuote(failure.rowNumber);
    default:
      return failureMessages[failure.reason];
  }
}

export function ImportFailureNotice({
  failure
}: {
  failure: ImportFailure;
}): ReactNode {
  const { backup } = useLocale().messages;
  const { importFile } = useFileActions();
  const title = backup.failureTitles[failure.reason];
  const message = `${describeFailure(failure, backup)} ${backup.nothingChanged}`;

  useAnnouncement(`${title}. ${message}`);

  return (
    <EmptyState icon={FileX} title={title} message={message}>
      <Button label={backup.chooseAnotherFile} onPress={importFile} />
    </EmptyState>
  );
}
