import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Note } from '@/components/ui/note';
import { Section } from '@/components/ui/section';
import { WrapRow } from '@/components/ui/wrap-row';
import {
  getPlateChange,
  type PlateGroup,
  type PlateStack
} from '@/domain/plates/plate-stack';
import { PlateGroupChip } from '@/features/plates/components/plate-chip';
import { formatPlateGroup } from '@/features/plates/plate-text';
import { useLocale } from '@/i18n/locale';
import { useSetting } from '@/store/store-hooks';

interface ChangeStepProps {
  title: string;
  groups: readonly PlateGroup[];
}

function ChangeStep({ title, groups }: ChangeStepProps): ReactNode {
  const locale = useLocale();
  const unit = useSetting('unit');
  const items = groups.map(group => formatPlateGroup(group, unit, locale));

  return (
    <View accessible aria-label={`${title}: ${items.join(', ')}`}>
      <Section title={title}>
        <WrapRow>
          {groups.map(group => (
            <PlateGroupChip key={group.plate} group={group} />
          ))}
        </WrapRow>
      </Section>
    </View>
  );
}

interface PlateChangeStepsProps {
  from: PlateStack;
  to: PlateStack;
}

/** What to take off and put on between two sets. */
export function PlateChangeSteps({
  from,
  to
}: PlateChangeStepsProps): ReactNode {
  const { warmup } = useLocale().messages;
  const { takeOff, putOn } = getPlateChange(from, to);

  if (takeOff.length === 0 && putOn.length === 0) {
    return <Note text={warmup.noChange} />;
  }

  return (
    <Card>
      {takeOff.length > 0 && (
        <ChangeStep title={warmup.takeOff} groups={takeOff} />
      )}
      {putOn.length > 0 && <ChangeStep title={warmup.putOn} groups={putOn} />}
    </Card>
  );
}
