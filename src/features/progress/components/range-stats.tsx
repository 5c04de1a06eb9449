import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import type { RangeSummary } from '@/features/progress/hooks/use-range-summary';
import { useLocale } from '@/i18n/locale';
import { SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

// A decrease is not red: a lighter day is part of training.
const TREND_STYLES = {
  up: { icon: ArrowUpRight, color: 'success' },
  down: { icon: ArrowDownRight, color: 'text' },
  flat: { icon: null, color: 'text' }
} as const;

export function RangeStats({ summary }: { summary: RangeSummary }): ReactNode {
  const styles = useStyles();
  const { progress } = useLocale().messages;
  const { change, bestText } = summary;

  if (change === null) {
    return (
      <View style={styles.footer}>
        <Text variant="caption" color="mutedText">
          {progress.singleDayNote}
        </Text>
      </View>
    );
  }

  const { icon, color } = TREND_STYLES[change.trend];

  return (
    <SplitRow style={styles.footer}>
      <View
        accessible
        aria-label={`${progress.change}, ${change.text}`}
        style={styles.stat}
      >
        <Text variant="caption" color="mutedText">
          {progress.change}
        </Text>
        <View style={styles.change}>
          <Text variant="subheading" color={color} isTabular>
            {change.text}
          </Text>
          {icon && <Icon icon={icon} color={color} />}
        </View>
      </View>
      <View
        accessible
        aria-label={`${progress.bestInRange}, ${bestText}`}
        style={styles.stat}
      >
        <Text variant="caption" color="mutedText">
          {progress.bestInRange}
        </Text>
        <Text variant="subheading" isTabular>
          {bestText}
        </Text>
      </View>
    </SplitRow>
  );
}

const useStyles = createStylesHook(colors => ({
  footer: {
    paddingTop: SPACE.md,
    borderTopColor: colors.divider,
    borderTopWidth: 1
  },
  stat: { flexGrow: 1, maxWidth: '100%' },
  change: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.xs
  }
}));
