/** The desktop host goes on working while the app's tab is hidden. */
export function useForegroundClock(): void {}
