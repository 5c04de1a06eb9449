import type { ReactNode } from 'react';
import { ListCard } from '@/components/ui/card';
import { ControlRow } from '@/components/ui/control-row';
import { Section } from '@/components/ui/section';
import { Stepper } from '@/components/ui/stepper';
import { REST_DURATIONS } from '@/domain/settings';
import { formatDuration } from '@/features/rest-timer/format-duration';
import { useLocale } from '@/i18n/locale';
import { useActions, useSetting } from '@/store/store-hooks';

export function RestTimerSection(): ReactNode {
  const { restTimer } = useLocale().messages;
  const { updateSettings } = useActions();
  const restSeconds = useSetting('restSeconds');

  const options = REST_DURATIONS.map(value =>
    value === 0
      ? { value, label: restTimer.off, accessibilityLabel: restTimer.spokenOff }
      : {
          value,
          label: formatDuration(value),
          accessibilityLabel: restTimer.spokenDuration(value)
        }
  );

  return (
    <Section title={restTimer.title}>
      <ListCard>
        <ControlRow
          label={restTimer.duration}
          description={restTimer.durationNote}
        >
          <Stepper
            accessibilityLabel={restTimer.durationName}
            options={options}
            value={restSeconds}
            onChange={value => updateSettings({ restSeconds: value })}
          />
        </ControlRow>
      </ListCard>
    </Section>
  );
}
