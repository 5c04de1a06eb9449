import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { useDevice } from '@/lib/device';

/** Long enough that the intermediate results of typing a number are skipped. */
const DEBOUNCE_MS = 700;

/** Announces `message` when the caller mounts, and each time it changes. */
export function useAnnouncement(message: string): void {
  const { announceMessage } = useDevice();

  useEffect(() => announceMessage(message), [message, announceMessage]);
}

/** Announces `message` each time it changes while the caller's screen is focused. */
export function useChangeAnnouncement(message: string | null): void {
  const { announceMessage } = useDevice();
  const navigation = use(NavigationContext);
  const previousMessage = useRef(message);

  useEffect(() => {
    const hasChanged = message !== previousMessage.current;
    previousMessage.current = message;

    if (message === null || !hasChanged || !navigation?.isFocused()) {
      return;
    }

    const timer = setTimeout(() => announceMessage(message), DEBOUNCE_MS);

    return () => clearTimeout(timer);
  }, [message, navigation, announceMessage]);
}
