import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A count that changes with each typed letter is said only when it rests. */
const REST_MS = 500;

/** Has VoiceOver say each new message once, after what it is saying. Null says nothing, and forgets nothing. */
export function useAnnouncement(message: string | null): void {
  const lastSaid = useRef<string>(null);
  useEffect(() => {
    if (!message || message === lastSaid.current) return;
    const timer = setTimeout(() => {
      lastSaid.current = message;
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }, REST_MS);
    return () => clearTimeout(timer);
  }, [message]);
}
