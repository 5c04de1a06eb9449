import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { ActionRow } from '@/components/ui/action-row';
import { ListCard } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { DEFAULT_INVENTORY } from '@/domain/equipment';
import type { Unit } from '@/domain/units';
import { useLocale } from '@/i18n/locale';
import { useActions } from '@/store/store-hooks';

/** Resets the plates and the collar of `unit`, after a confirmation. */
export function ResetInventorySection({ unit }: { unit: Unit }): ReactNode {
  const { common, plates } = useLocale().messages;
  const { updateEquipment } = useActions();
  const [isConfirming, setIsConfirming] = useState(false);

  function resetInventory(): void {
    updateEquipment(unit, {
      inventory: DEFAULT_INVENTORY[unit],
      collarWeight: 0
    });
  }

  return (
    <>
      <ListCard>
        <ActionRow
          label={plates.reset}
          icon={RotateCcw}
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && (
        <Dialog
          title={plates.resetTitle}
          message={plates.resetMessages[unit]}
          action={{
            label: plates.resetConfirm,
            variant: 'danger',
            onPress: resetInventory
          }}
          closeLabel={common.cancel}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
