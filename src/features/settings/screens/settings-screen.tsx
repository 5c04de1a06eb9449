import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/screen';
import { AboutSection } from '@/features/settings/components/about-section';
import { DeleteAllSection } from '@/features/settings/components/delete-all-section';
import { GeneralSection } from '@/features/settings/components/general-section';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <GeneralSection />
      <DeleteAllSection />
      <AboutSection />
    </Screen>
  );
}
