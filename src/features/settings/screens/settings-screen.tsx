import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/screen';
import { BackupSection } from '@/features/backup/components/backup-section';
import { AboutSection } from '@/features/settings/components/about-section';
import { DeleteAllSection } from '@/features/settings/components/delete-all-section';
import { EquipmentSection } from '@/features/settings/components/equipment-section';
import { GeneralSection } from '@/features/settings/components/general-section';
import { RestTimerSection } from '@/features/settings/components/rest-timer-section';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <GeneralSection />
      <EquipmentSection />
      <RestTimerSection />
      <BackupSection />
      <DeleteAllSection />
      <AboutSection />
    </Screen>
  );
}
