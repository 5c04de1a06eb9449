import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Long enough that the intermediate results of typing a number are skipped. */
const DEBOUNCE_MS = 700;

/** Has VoiceOver or TalkBack read `message`. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

/** Announces `message` each time it changes while the caller's screen is focused. */
export function useChangeAnnouncement(message: string | null): void {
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
  }, [message, navigation]);
}
