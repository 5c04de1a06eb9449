import type { ReactNode } from 'react';
import { ListCard } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { BarWeightRow } from '@/features/plates/components/bar-weight-row';
import { InventoryLinkRow } from '@/features/plates/components/inventory-link-row';
import { useLocale } from '@/i18n/locale';

export function EquipmentSection(): ReactNode {
  const { plates } = useLocale().messages;

  return (
    <Section title={plates.equipment}>
      <ListCard>
        <BarWeightRow label={plates.defaultBarWeight} />
        <InventoryLinkRow />
      </ListCard>
    </Section>
  );
}
