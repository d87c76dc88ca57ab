// The calls between the app's web build and the desktop host, which stands in for a phone's services.
import type { Biometrics } from './biometrics';
import type {
  Files,
  HttpRequest,
  HttpResponse,
  Platform,
  SignInStore,
  Sql,
  WebViewEvent,
  WebViewOptions,
} from './platform';

export const HOST_SOCKET_PATH = '/host';
export const HOST_FILES_PATH = '/files';
/** The close code that tells a page that a newer tab has taken the host over. */
export const HOST_TAKEN_OVER = 4000;

/** Small values kept by key. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** What the user does in a live view. Places and sizes are in the page's own pixels. */
export type LiveInput =
  | { type: 'back' | 'reload' }
  | { type: 'size'; width: number; height: number }
  /** The last picture is on the screen, and the next may come. */
  | { type: 'drawn' }
  | { type: 'mousePressed' | 'mouseReleased' | 'mouseMoved'; x: number; y: number; buttons: number; clickCount: number }
  | { type: 'mouseWheel'; x: number; y: number; deltaX: number; deltaY: number }
  | { type: 'keyDown' | 'keyUp'; key: string; code: string; keyCode: number; modifiers: number; text: string }
  | { type: 'text'; text: string }
  /** Closes the page's dialog. Null cancels it. */
  | { type: 'answer'; text: string | null };

/** What a live view shows. */
export type LiveOutput =
  | { type: 'picture'; jpeg: Uint8Array<ArrayBuffer> }
  | { type: 'dialog'; kind: 'alert' | 'confirm' | 'prompt'; message: string };

export interface HostCalls
  extends
    Sql,
    Biometrics,
    Omit<Files, 'uri'>,
    KeyValueStore,
    Omit<SignInStore, 'isSeparate'>,
    Pick<Platform, 'userAgent' | 'printToPdf' | 'shrinkPicture'> {
  deviceName(): string;
  openView(id: number, options: WebViewOptions): void;
  openLiveView(id: number, options: WebViewOptions): void;
  sendToLiveView(id: number, input: LiveInput): void;
  injectIntoView(id: number, script: string): void;
  closeView(id: number): void;
  startRequest(id: number, request: HttpRequest): Promise<Omit<HttpResponse, 'read'>>;
  readResponse(id: number): Promise<Uint8Array | null>;
  endRequest(id: number): void;
}

export interface AppCalls {
  onViewEvent(id: number, event: WebViewEvent): void;
  onLiveOutput(id: number, output: LiveOutput): void;
}
