// Our own content in a web view. The app keeps the state and sends what changes; the view sends events.

/** A built viewer: `viewer/dist/<name>.json`. */
export interface ViewerBundle {
  name: string;
  script: string;
  /** Kept in the page as text, for `script` to run if it needs to. */
  deferred: string;
  style: string;
}

export interface ViewerTheme {
  scheme: 'light' | 'dark';
  /** The palette, as CSS variables of "hue saturation lightness". */
  variables: Record<string, string>;
}

export type ViewerMessage<State, Command> = { theme: ViewerTheme } | { changed: Partial<State> } | { command: Command };

export interface ViewerFrameHandle {
  post(message: string): void;
}

/** A web view on a phone, and a frame on the desktop host. */
export interface ViewerFrameProps {
  bundle: ViewerBundle;
  /** What a screen reader calls it. */
  label: string;
  onMessage(message: string): void;
}
