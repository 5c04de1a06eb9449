import AlarmClockCheck from 'lucide-react-native/icons/alarm-clock-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { getRestPhase } from '@/domain/rest';
import { formatDuration } from '@/features/rest-timer/format-duration';
import { useRest } from '@/features/rest-timer/hooks/use-rest';
import { useLocale } from '@/i18n/locale';
import { RADIUS, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

const PHASE_STYLES = {
  stopwatch: { icon: Timer, color: 'mutedText', prefix: '' },
  countdown: { icon: Hourglass, color: 'text', prefix: '' },
  finished: { icon: AlarmClockCheck, color: 'success', prefix: '+' }
} as const;

export function RestTimer(): ReactNode {
  const styles = useStyles();
  const { restTimer } = useLocale().messages;
  const rest = useRest();

  if (rest === null) {
    return null;
  }

  const phase = getRestPhase(rest);
  const { icon, color, prefix } = PHASE_STYLES[phase];
  const seconds = Math.abs(rest.elapsedSeconds - rest.durationSeconds);

  return (
    <View
      accessible
      role="timer"
      aria-label={restTimer.phases[phase](restTimer.spokenDuration(seconds))}
      style={[styles.pill, phase === 'finished' && styles.finishedPill]}
    >
      <Icon icon={icon} color={color} size={16} />
      {/* Like the tab bar's labels it has one size, which fits beside the largest title. */}
      <Text
        variant="strong"
        color={color}
        isTabular
        allowFontScaling={false}
        style={styles.time}
      >
        {prefix + formatDuration(seconds)}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  // No taller than the header's title.
  pill: {
    height: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 10,
    backgroundColor: colors.mutedSurface,
    borderRadius: RADIUS.pill
  },
  finishedPill: { backgroundColor: colors.successTint },
  time: { fontSize: 18, lineHeight: 24 }
}));
