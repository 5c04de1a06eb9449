import type { ReactNode } from 'react';
import { ListCard } from '@/components/ui/card';
import { ControlRow } from '@/components/ui/control-row';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { LANGUAGES, THEME_PREFERENCES, type Settings } from '@/domain/settings';
import { UNITS } from '@/domain/units';
import { useLocale } from '@/i18n/locale';
import { useActions, useSetting } from '@/store/store-hooks';

type ChoiceKey = 'unit' | 'theme' | 'language';

interface ChoiceRowProps<Key extends ChoiceKey> {
  settingKey: Key;
  values: readonly Settings[Key][];
  valueLabels: Record<Settings[Key], string>;
}

function ChoiceRow<Key extends ChoiceKey>({
  settingKey,
  values,
  valueLabels
}: ChoiceRowProps<Key>): ReactNode {
  const label = useLocale().messages.settings[settingKey];
  const { updateSettings } = useActions();
  const selectedValue = useSetting(settingKey);

  return (
    <ControlRow label={label}>
      <SegmentedControl
        accessibilityLabel={label}
        options={values.map(value => ({ value, label: valueLabels[value] }))}
        value={selectedValue}
        onChange={value => updateSettings({ [settingKey]: value })}
      />
    </ControlRow>
  );
}

export function GeneralSection(): ReactNode {
  const { common, settings } = useLocale().messages;

  return (
    <Section title={settings.general}>
      <ListCard>
        <ChoiceRow
          settingKey="unit"
          values={UNITS}
          valueLabels={common.units}
        />
        <ChoiceRow
          settingKey="theme"
          values={THEME_PREFERENCES}
          valueLabels={settings.themes}
        />
        <ChoiceRow
          settingKey="language"
          values={LANGUAGES}
          valueLabels={settings.languages}
        />
      </ListCard>
    </Section>
  );
}
