/** A browser's Back button is left to the browser. */
export function takeBackButton(): () => void {
  return () => undefined;
}
