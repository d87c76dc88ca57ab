import { create } from 'zustand';

/** What another app has shared, until the user has chosen what to do with it. */
export const useSharedText = create<string | null>(() => null);

export function setSharedText(text: string | null): void {
  useSharedText.setState(text, true);
}
