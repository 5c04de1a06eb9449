import type { ReactNode } from 'react';
import { ActionRow } from '@/components/ui/action-row';
import { getOwnedStock, type Equipment } from '@/domain/equipment';
import { useLocale, type Locale } from '@/i18n/locale';
import { useStackNavigation } from '@/lib/routes';
import { useEquipment } from '@/store/store-hooks';

/** "20 · 10 · 5 kg" */
function formatPlateSizes(
  { inventory, unit }: Equipment,
  { messages, formatNumber, formatWeight }: Locale
): string {
  const sizes = getOwnedStock(inventory).map(({ plate }, index, { length }) =>
    index === length - 1 ? formatWeight(plate, unit) : formatNumber(plate)
  );

  return sizes.length === 0 ? messages.plates.noPlates : sizes.join('\u00a0· ');
}

/** A `ListCard` row that names the plate set in use and opens the inventory. */
export function InventoryLinkRow(): ReactNode {
  const locale = useLocale();
  const equipment = useEquipment();
  const navigation = useStackNavigation();
  const { plates } = locale.messages;
  const sizesText = formatPlateSizes(equipment, locale);
  const isLimited = getOwnedStock(equipment.inventory).some(
    ({ pairCount }) => pairCount !== 'unlimited'
  );

  return (
    <ActionRow
      label={plates.inventoryTitle}
      description={isLimited ? plates.limitedPairs(sizesText) : sizesText}
      onPress={() => navigation.navigate('PlateInventory')}
    />
  );
}
