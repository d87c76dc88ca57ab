import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { useShareIntent } from 'expo-share-intent';
import { useEffect, useEffectEvent } from 'react';
import { textOfShareLink } from '~/lib/address/find-in-link';

/** Calls back with the text of each share, the one that started the app included. It is empty for a file. */
export function useIncomingShares(onShare: (text: string) => void): void {
  // Otherwise Face ID, which makes the app inactive, would clear the share.
  const { shareIntent, error, resetShareIntent } = useShareIntent({ resetOnBackground: false });
  const take = useEffectEvent((text: string) => {
    onShare(text);
    resetShareIntent();
  });
  // The library's own `webUrl` is cut at brackets, commas and letters outside ASCII.
  useEffect(() => {
    if (shareIntent.type) take(shareIntent.text ?? '');
  }, [shareIntent]);
  useEffect(() => {
    if (error) take('');
  }, [error]);

  const follow = useEffectEvent((link: string) => {
    const text = textOfShareLink(link);
    if (text === null) return;
    onShare(text);
    // The link outlives the app's screens on Android, and would be found again when they are next mounted.
    clearInitialURL();
  });
  useEffect(() => {
    follow(getLinkingURL() ?? '');
    const subscription = addEventListener('url', ({ url }) => follow(url));
    return () => subscription.remove();
  }, []);
}
