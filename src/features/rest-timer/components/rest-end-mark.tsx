import AlarmClockCheck from 'lucide-react-native/icons/alarm-clock-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { getRestPhase } from '@/domain/rest';
import { useRest } from '@/features/rest-timer/hooks/use-rest';
import { useLocale } from '@/i18n/locale';
import { RADIUS } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

/** Shows that the countdown has ended, in a header that has no `RestTimer`. */
export function RestEndMark(): ReactNode {
  const styles = useStyles();
  const { restTimer } = useLocale().messages;
  const rest = useRest();

  if (rest === null || getRestPhase(rest) !== 'finished') {
    return null;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={restTimer.finished}
      style={styles.mark}
    >
      <Icon icon={AlarmClockCheck} color="success" />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  mark: {
    padding: 6,
    backgroundColor: colors.successTint,
    borderRadius: RADIUS.pill
  }
}));
