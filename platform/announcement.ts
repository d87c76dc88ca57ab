/** TalkBack and browsers' screen readers follow `aria-live` and alerts by themselves. */
export function useAnnouncement(_message: string | null): void {}
