import type { ReactNode } from 'react';
import { ListCard } from '@/components/ui/card';
import { ControlRow } from '@/components/ui/control-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { estimateRepMax, REP_MAX_TABLE_REPS } from '@/domain/one-rep-max';
import { NO_VALUE, useLocale } from '@/i18n/locale';
import { useSetting } from '@/store/store-hooks';

export function LoadTable({
  oneRepMaxKg
}: {
  oneRepMaxKg: number | null;
}): ReactNode {
  const { messages, formatEstimate } = useLocale();
  const unit = useSetting('unit');

  return (
    <Section title={messages.oneRepMax.repMaxTable}>
      <ListCard>
        {REP_MAX_TABLE_REPS.map(reps => (
          <ControlRow key={reps} label={messages.common.repCount(reps)}>
            <Text variant="strong" isTabular>
              {oneRepMaxKg === null
                ? NO_VALUE
                : formatEstimate(estimateRepMax(oneRepMaxKg, reps), unit)}
            </Text>
          </ControlRow>
        ))}
      </ListCard>
    </Section>
  );
}
