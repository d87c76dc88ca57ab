import type { Header } from '~/types/details';
import type { ExtractionEdit } from '~/types/extraction';
import type { Platform } from '~/types/platform';
import type { Cookie } from './http/cookies';
import { openDatabase, type Database } from './storage/database';

/** A committed change to what is stored. */
export type Change =
  | { type: 'stored' | 'removed'; id: string }
  | { type: 'edited'; id: string; edit: ExtractionEdit }
  /** The batch queue changed. */
  | { type: 'batch' }
  /** Anything may have changed. */
  | { type: 'all' };

/** What a result made in this run of the app has only in memory. */
export interface LiveResult {
  /** With cookie values. */
  headers: Header[];
  cookies: Cookie[];
  /** Resolves once the slow details are in. It never rejects. */
  details: Promise<void>;
  stopDetails(): void;
}

/** A platform together with the state that the app keeps on it. */
export interface Device {
  platform: Platform;
  db: Database;
  live: Map<string, LiveResult>;
  /** The results that are on screen, which are not pruned. One may be there more than once. */
  shown: string[];
  announce(change: Change): void;
  /** Returns the function that ends the subscription. */
  onChange(listener: (change: Change) => void): () => void;
}

export function createDevice(platform: Platform): Device {
  const listeners = new Set<(change: Change) => void>();
  return {
    platform,
    db: openDatabase(platform.sql),
    live: new Map(),
    shown: [],
    announce: (change) => listeners.forEach((listener) => listener(change)),
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
