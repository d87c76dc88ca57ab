// The calls between the app's web build and the desktop host, which stands in for a phone's services.
import type { Biometrics } from './biometrics';
import type { Files, HttpRequest, HttpResponse, Platform, Sql, WebViewEvent, WebViewOptions } from './platform';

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

export interface HostCalls
  extends
    Sql,
    Biometrics,
    Omit<Files, 'uri'>,
    KeyValueStore,
    Pick<Platform, 'userAgent' | 'printToPdf' | 'shrinkPicture'> {
  deviceName(): string;
  openView(id: number, options: WebViewOptions): void;
  injectIntoView(id: number, script: string): void;
  closeView(id: number): void;
  startRequest(id: number, request: HttpRequest): Promise<Omit<HttpResponse, 'read'>>;
  readResponse(id: number): Promise<Uint8Array | null>;
  endRequest(id: number): void;
}

export interface AppCalls {
  onViewEvent(id: number, event: WebViewEvent): void;
}
