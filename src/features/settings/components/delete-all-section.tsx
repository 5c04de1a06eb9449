import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ActionRow } from '@/components/ui/action-row';
import { ListCard } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { Section } from '@/components/ui/section';
import { useLocale } from '@/i18n/locale';
import { useDevice } from '@/lib/device';
import { useActions, useStoreState } from '@/store/store-hooks';

export function DeleteAllSection(): ReactNode {
  const { common, settings } = useLocale().messages;
  const { deleteAllEntries, showToast } = useActions();
  const { playHaptic } = useDevice();
  const entryCount = useStoreState(state => state.entries.length);
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteAll(): void {
    deleteAllEntries();
    playHaptic('delete');
    showToast({ text: settings.allDeleted, tone: 'success' });
  }

  return (
    <Section title={settings.log}>
      <ListCard>
        <ActionRow
          label={settings.deleteAll}
          icon={Trash}
          isDestructive
          disabled={entryCount === 0}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && (
        <Dialog
          title={settings.deleteAllTitle}
          message={settings.deleteAllMessage(entryCount)}
          action={{
            label: settings.deleteAllConfirm,
            variant: 'danger',
            onPress: deleteAll
          }}
          closeLabel={common.cancel}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
