import type { ReactNode } from 'react';
import { View } from 'react-native';
import { WeightReadout } from '@/components/weight/weight-readout';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { OneRepMaxEstimate } from '@/domain/one-rep-max';
import { getDisplayEstimate } from '@/domain/units';
import { NO_VALUE, useLocale } from '@/i18n/locale';
import { useChangeAnnouncement } from '@/lib/use-announcement';
import { useSetting } from '@/store/store-hooks';
import { SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

interface FormulaResultProps {
  label: string;
  estimateKg: number | undefined;
}

function FormulaResult({ label, estimateKg }: FormulaResultProps): ReactNode {
  const styles = useStyles();
  const { messages, formatEstimate } = useLocale();
  const unit = useSetting('unit');
  const estimateText =
    estimateKg === undefined ? null : formatEstimate(estimateKg, unit);

  return (
    <View
      accessible
      aria-label={`${label}, ${estimateText ?? messages.common.noValue}`}
      style={styles.formula}
    >
      <Text variant="caption" color="mutedText">
        {label}
      </Text>
      <Text
        variant="subheading"
        color={estimateText ? 'text' : 'mutedText'}
        isTabular
      >
        {estimateText ?? NO_VALUE}
      </Text>
    </View>
  );
}

/** `estimate` is in kilograms, or null while the input is invalid. */
export function EstimateCard({
  estimate
}: {
  estimate: OneRepMaxEstimate | null;
}): ReactNode {
  const styles = useStyles();
  const { messages, formatWeight } = useLocale();
  const unit = useSetting('unit');
  const average = estimate && getDisplayEstimate(estimate.average, unit);
  const averageText =
    average === null ? messages.common.noValue : formatWeight(average, unit);
  const description = `${messages.oneRepMax.estimate}, ${averageText}`;
  useChangeAnnouncement(estimate && description);

  return (
    <Card style={styles.card}>
      <View accessible aria-label={description}>
        <Text variant="sectionLabel" color="mutedText" style={styles.title}>
          {messages.oneRepMax.average}
        </Text>
        <WeightReadout weight={average} unit={unit} />
      </View>
      <View style={styles.formulas}>
        <FormulaResult
          label={messages.oneRepMax.epley}
          estimateKg={estimate?.epley}
        />
        <FormulaResult
          label={messages.oneRepMax.brzycki}
          estimateKg={estimate?.brzycki}
        />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { gap: SPACE.sm, paddingBottom: SPACE.md },
  title: { textAlign: 'center' },
  formulas: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    paddingTop: SPACE.md,
    borderTopColor: colors.divider,
    borderTopWidth: 1
  },
  formula: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    alignItems: 'center'
  }
}));
