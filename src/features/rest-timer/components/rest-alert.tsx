import { useEffect, useRef, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { getRestPhase, hasCountdownJustEnded } from '@/domain/rest';
import { useRest } from '@/features/rest-timer/hooks/use-rest';
import { useLocale } from '@/i18n/locale';
import { useDevice } from '@/lib/device';
import { useActions } from '@/store/store-hooks';

/** Keeps the screen on during a countdown, and signals its end. Mount it once. */
export function RestAlert(): ReactNode {
  const { restTimer } = useLocale().messages;
  const { keepScreenAwake, playHaptic } = useDevice();
  const { showToast } = useActions();
  const rest = useRest();
  const previousRest = useRef(rest);
  const isCountingDown = rest !== null && getRestPhase(rest) === 'countdown';

  useEffect(
    () => (isCountingDown ? keepScreenAwake() : undefined),
    [isCountingDown, keepScreenAwake]
  );

  useEffect(() => {
    const hasEnded =
      previousRest.current &&
      rest &&
      hasCountdownJustEnded(previousRest.current, rest);
    previousRest.current = rest;

    // iOS runs timers for a few seconds after the app leaves the foreground.
    if (hasEnded && AppState.currentState !== 'background') {
      playHaptic('restEnd');
      showToast({ text: restTimer.finished, tone: 'success' });
    }
  }, [rest, restTimer, playHaptic, showToast]);

  return null;
}
