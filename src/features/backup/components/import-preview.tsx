import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import type { Settings } from '@/domain/settings';
import { ImportFailureNotice } from '@/features/backup/components/import-failure-notice';
import { ImportProgress } from '@/features/backup/components/import-progress';
import {
  CsvQuestions,
  SettingsQuestion,
  type SettingsChoice
} from '@/features/backup/components/import-questions';
import { ImportSummary } from '@/features/backup/components/import-summary';
import type { CsvChoices } from '@/features/backup/csv/parse-row';
import type { ImportChanges } from '@/features/backup/hooks/use-import-actions';
import { useImportPlan } from '@/features/backup/hooks/use-import-plan';
import type { ImportSource } from '@/features/backup/import-source';
import { useLocale } from '@/i18n/locale';
import { useStoreState } from '@/store/store-hooks';

/** Returns the settings in `source` if they differ from `currentSettings`. */
function getOfferedSettings(
  source: ImportSource,
  currentSettings: Settings
): Settings | null {
  return source.kind === 'backup' &&
    JSON.stringify(source.settings) !== JSON.stringify(currentSettings)
    ? source.settings
    : null;
}

interface ImportPreviewProps {
  source: ImportSource;
  onImport: (changes: ImportChanges) => void;
}

export function ImportPreview({
  source,
  onImport
}: ImportPreviewProps): ReactNode {
  const { backup } = useLocale().messages;
  const currentSettings = useStoreState(state => state.settings);
  const isLogEmpty = useStoreState(state => state.entries.length === 0);
  const [settingsChoice, setSettingsChoice] = useState<SettingsChoice>(
    isLogEmpty ? 'restore' : 'keep'
  );
  const [choices, setChoices] = useState<CsvChoices>({
    unit: null,
    dateOrder: null
  });
  const plan = useImportPlan(source, choices);

  if (plan.kind === 'failure') {
    return (
      <Screen>
        <ImportFailureNotice failure={plan} />
      </Screen>
    );
  }

  const offeredSettings = getOfferedSettings(source, currentSettings);
  const settings = settingsChoice === 'restore' ? offeredSettings : null;
  const addedEntries = plan.kind === 'plan' ? plan.addedEntries : [];
  const hasChanges = addedEntries.length > 0 || settings !== null;

  return (
    <Screen
      footer={
        <Button
          label={backup.confirmImport}
          disabled={plan.kind !== 'plan' || !hasChanges}
          onPress={() => onImport({ addedEntries, settings })}
        />
      }
    >
      {source.kind === 'csv' && (
        <CsvQuestions table={source} choices={choices} onChange={setChoices} />
      )}
      {plan.kind === 'running' && (
        <ImportProgress label={backup.comparing} progress={plan.progress} />
      )}
      {plan.kind === 'plan' && <ImportSummary plan={plan} />}
      {plan.kind === 'plan' && offeredSettings && (
        <SettingsQuestion value={settingsChoice} onChange={setSettingsChoice} />
      )}
    </Screen>
  );
}
