import type { Header } from '~/types/details';
import type { ExtractionEdit } from '~/types/extraction';
import type { ImageItem } from '~/types/image';
import type { Platform } from '~/types/platform';
import type { Cookie } from './http/cookies';
import { createSignIns, type SignIns } from './sign-in/sign-ins';
import { openDatabase, type Database } from './storage/database';

/** A committed change to what is stored. */
export type Change =
  | { type: 'stored' | 'removed'; id: string }
  | { type: 'edited'; id: string; edit: ExtractionEdit }
  /** Work on an extraction's sizes or files began or ended. */
  | { type: 'work'; id: string }
  /** An extraction's highlights or reading state changed, and the extraction itself did not. */
  | { type: 'highlight' | 'reading'; id: string }
  /** The batch queue changed. */
  | { type: 'batch' }
  /** Anything may have changed. */
  | { type: 'all' };

/** What a result has only in memory, in the run of the app that made or measured it. */
export interface LiveResult {
  /** With cookie values. */
  headers: Header[];
  cookies: Cookie[];
  /** Set while its slow details are being fetched. */
  details?: {
    /** It never rejects. */
    done: Promise<void>;
    /** The picture with its final address and size. It is measured out of turn if need be. */
    measure(image: ImageItem): Promise<ImageItem>;
  };
  stopDetails(): void;
}

/** A platform together with the state that the app keeps on it. */
export interface Device {
  platform: Platform;
  db: Database;
  live: Map<string, LiveResult>;
  signIns: SignIns;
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
    db: openDatabase(platform),
    live: new Map(),
    signIns: createSignIns(platform),
    shown: [],
    announce: (change) => listeners.forEach((listener) => listener(change)),
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
