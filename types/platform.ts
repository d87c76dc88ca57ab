// The device's services. Adapters only translate: every decision is made in lib/.
import type { Header } from './details';
import type { RobotsFile } from './site';

export type WebViewEvent =
  | { type: 'message'; data: string }
  /** The main frame is about to request this address, which may be where a redirect leads. */
  | { type: 'request'; url: string }
  /** That request was answered with a status of 400 or more. Phones name no other status. */
  | { type: 'http-error'; url: string; status: number }
  /** The main frame has taken this address, with a new document or by a change of history. */
  | { type: 'navigation'; url: string }
  /** A navigation turned out to be a download, which was refused. */
  | { type: 'download' }
  /** The page asked for a window of its own, and got none. */
  | { type: 'popup'; url: string }
  /** The main frame was kept from this address. */
  | { type: 'refused'; url: string }
  /** Only a live view reports this. */
  | { type: 'history'; canGoBack: boolean }
  | { type: 'error'; description: string }
  | { type: 'crash' };

export interface ViewSource {
  url: string;
  /** The document to show at `url`, which is then not requested. */
  html?: string;
}

export interface WebViewOptions extends ViewSource {
  /** Runs before the page's own scripts where the engine can, otherwise later. */
  earlyScript: string;
  /** Makes the view a computer's, of `VIEW_SIZES.desktop`. */
  desktop?: { userAgent: string };
  /** Gives the view the `SignInStore`, in place of an empty one of its own. */
  signedIn?: boolean;
  /** Sites that the view may not go to. */
  barredSites?: string[];
  /** For a crawl: no frame loads what this forbids, or an address that signs out. */
  robots?: RobotsFile;
}

/** In points, whatever the device's own screen. */
export const VIEW_SIZES = { phone: { width: 390, height: 844 }, desktop: { width: 1280, height: 800 } };

export interface WebViewHandle {
  /** Runs a script in the main frame's own world. It may be lost while a document is being replaced. */
  inject(script: string): void;
  close(): void;
}

/** A view that the user sees and works in. It loads once a `LiveFrame` with its id is on the screen. */
export interface LiveViewHandle extends WebViewHandle {
  id: number;
  goBack(): void;
  reload(): void;
}

/** The cookies and page storage that all signed-in views share. */
export interface SignInStore {
  /** False where the other views use it too, as on Android. */
  isSeparate: boolean;
  /** The Cookie header that a view would send to `url`, with the HttpOnly ones. */
  cookieHeader(url: string): Promise<string>;
  /** Takes a Set-Cookie header of a response from `url`. */
  setCookie(url: string, header: string): Promise<void>;
  /** From now on it keeps what it has: until the app closes, or with a note beyond that. */
  keep(note: string | null): Promise<void>;
  /** The note with which it was last kept. */
  readNote(): Promise<string | null>;
  /** Empties it, and drops the note. */
  clear(): Promise<void>;
}

export interface HttpRequest {
  url: string;
  method: 'GET' | 'HEAD' | 'POST' | 'DELETE';
  headers: Record<string, string>;
  body?: string;
}

export interface HttpResponse {
  status: number;
  /** Names are lower-case. Repeats may be joined by commas, but each cookie has its own row. */
  headers: Header[];
  /** The next piece of the decoded body, or null at its end. Rejects if the connection is cut. */
  read(): Promise<Uint8Array | null>;
}

/** One request, with no redirects followed and no cookies added. Aborting the signal ends the transfer. */
export type Fetch = (request: HttpRequest, signal: AbortSignal) => Promise<HttpResponse>;

export type SqlValue = string | number | Uint8Array | null;

/** Compresses text, as UTF-8, away from the app's own thread. */
export interface Gzip {
  gzip(text: string): Promise<Uint8Array>;
  gunzip(bytes: Uint8Array): Promise<string>;
}

/** One connection to the app's SQLite file, with the compression that SQLite lacks. */
export interface Sql extends Gzip {
  /** Runs statements that take no parameters. */
  exec(script: string): Promise<void>;
  /** Runs one statement and returns its rows, if it has any. */
  query<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** The app's files folder. Paths are relative to it, with `/` between their parts. */
export interface Files {
  /** Adds bytes to the end of a file, creating it and its folders if need be. */
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** Reads up to `length` bytes, or the rest of the file. */
  read(path: string, offset?: number, length?: number): Promise<Uint8Array>;
  /** Replaces whatever is at `to`, creating its folders if need be. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file, or a folder with all in it. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** The names in a folder, or none if it is missing. */
  list(folder: string): Promise<string[]>;
  /** The bytes of all the files under a folder, or 0 if it is missing. */
  size(folder: string): Promise<number>;
  /** An address from which the app's own views can show the file. */
  uri(path: string): string;
}

/** The built scripts that run inside a page. */
export interface PageScripts {
  watcher: string;
  collector: string;
  /** Runs first in a signed-in view. */
  signIn: string;
}

/** What extracting a page needs. */
export interface Browser {
  scripts: PageScripts;
  openWebView(options: WebViewOptions, onEvent: (event: WebViewEvent) => void): WebViewHandle;
  /** The User-Agent that web views send. */
  userAgent(): Promise<string>;
  fetch: Fetch;
  randomId(): string;
}

export interface ShrinkOptions {
  /** In pixels. The height follows. */
  width: number;
  format: 'jpeg' | 'webp';
  /** From 0 to 1. */
  quality: number;
}

export interface Platform extends Browser {
  sql: Sql;
  files: Files;
  signInStore: SignInStore;
  openLiveView(options: WebViewOptions, onEvent: (event: WebViewEvent) => void): LiveViewHandle;
  /** In lower-case hexadecimal. The system computes it, since Hermes is far too slow at that. */
  sha256(bytes: Uint8Array): Promise<string>;
  /** Prints a document that needs no network to a PDF in the files folder. */
  printToPdf(html: string, path: string): Promise<void>;
  /** The bytes of a smaller copy of a picture in the files folder. */
  shrinkPicture(path: string, options: ShrinkOptions): Promise<Uint8Array>;
}
