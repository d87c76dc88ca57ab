/** The desktop host keeps its views in a Chromium of its own. */
export function HiddenWebViews(): null {
  return null;
}
