import { useState, type ReactNode } from 'react';
import { ListCard } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Stack } from '@/components/ui/stack';
import { EMPTY_WEIGHT_DRAFT } from '@/domain/weight-draft';
import { BarWeightRow } from '@/features/plates/components/bar-weight-row';
import { InventoryLinkRow } from '@/features/plates/components/inventory-link-row';
import { ReverseCalculator } from '@/features/plates/components/reverse-calculator';
import { TargetCalculator } from '@/features/plates/components/target-calculator';
import { useReverseStack } from '@/features/plates/hooks/use-reverse-stack';
import { useLocale } from '@/i18n/locale';

const MODES = ['target', 'reverse'] as const;

export function PlatesScreen(): ReactNode {
  const { plates } = useLocale().messages;
  const [mode, setMode] = useState<(typeof MODES)[number]>('target');
  const [targetDraft, setTargetDraft] = useState(EMPTY_WEIGHT_DRAFT);
  const [reverseStack, setReverseStack] = useReverseStack();

  return (
    <Screen>
      <Stack>
        <SegmentedControl
          accessibilityLabel={plates.mode}
          options={MODES.map(value => ({ value, label: plates.modes[value] }))}
          value={mode}
          onChange={setMode}
        />
        {mode === 'target' ? (
          <TargetCalculator draft={targetDraft} onChange={setTargetDraft} />
        ) : (
          <ReverseCalculator stack={reverseStack} onChange={setReverseStack} />
        )}
        <ListCard>
          <BarWeightRow label={plates.barWeight} />
          <InventoryLinkRow />
        </ListCard>
      </Stack>
    </Screen>
  );
}
