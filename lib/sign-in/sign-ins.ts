// Which sites the user has opened in order to sign in, and how long that lasts.
import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { domainOf } from '~/lib/address/parse-url';
import type { SignInCookies } from '~/lib/http/request';
import type { Platform } from '~/types/platform';
import { sharedCookies, signInCookies } from './cookies';

const visitsSchema = z.object({
  /** The sites whose extractions and downloads use the sign-in store. */
  sites: z.array(z.string()),
  /** Every origin that a live view has been at, such as that of a company's sign-in service. */
  origins: z.array(z.string()),
});
export type Visits = z.infer<typeof visitsSchema>;

const NO_VISITS: Visits = { sites: [], origins: [] };

export interface SignIns {
  visits: StoreApi<Visits>;
  cookies: SignInCookies;
  /** For the app's start: takes up the last run's sign-ins if they stay, and otherwise removes what it left. */
  start(stays: boolean): Promise<void>;
  setStays(stays: boolean): Promise<void>;
  /** From now on, this address's site uses the sign-in store. */
  add(url: string): Promise<void>;
  /** A live view has been at this origin. */
  noteOrigin(origin: string): void;
  /** Has the store keep what it has got since, if sign-ins stay. */
  save(): void;
  /** Whether a view opened at `url` gets a sign-in, as it should or because the system can't keep it from one. */
  reaches(url: string): Promise<boolean>;
  /** Registers a view of the store, which `end` closes at a sign-out. Returns the function to call when it has closed. */
  trackView(end: () => void): () => void;
  signOut(): Promise<void>;
}

function readVisits(note: string | null): Visits {
  try {
    return visitsSchema.parse(JSON.parse(note ?? ''));
  } catch {
    return NO_VISITS;
  }
}

/** The sites that hold cookies of a sign-in without having been opened themselves. */
export function passedSites({ sites, origins }: Visits): string[] {
  return [...new Set(origins.map(domainOf))].filter((site) => !sites.includes(site)).sort();
}

export function createSignIns({ signInStore: store }: Pick<Platform, 'signInStore'>): SignIns {
  const visits = createStore(() => NO_VISITS);
  const inTurn = pLimit(1);
  const views = new Set<() => void>();
  let stays = false;
  /** The store may hold sign-ins that have ended, so no view may use it until it has been cleared. */
  let isStale = false;

  const settled = (): Promise<Visits> => inTurn(visits.getState);

  async function clear(): Promise<void> {
    isStale = true;
    await store.clear();
    isStale = false;
  }

  async function keep(next = visits.getState()): Promise<void> {
    if (next.sites.length) await store.keep(stays ? JSON.stringify(next) : null);
    visits.setState(next);
  }

  /** If they can't be kept, they still last for this run. */
  function save(): void {
    if (stays) inTurn(() => keep()).catch(() => undefined);
  }

  return {
    visits,
    cookies: signInCookies(store, async () => (await settled()).sites),
    start: (shouldStay) =>
      inTurn(async () => {
        stays = shouldStay;
        const kept = readVisits(stays ? await store.readNote().catch(() => null) : null);
        await (kept.sites.length ? keep(kept) : clear());
      }),
    setStays: (shouldStay) =>
      inTurn(() => {
        stays = shouldStay;
        return keep();
      }),
    add: (url) =>
      inTurn(async () => {
        if (isStale) await clear();
        const { sites, origins } = visits.getState();
        if (!sites.includes(domainOf(url))) await keep({ sites: [...sites, domainOf(url)].sort(), origins });
      }),
    noteOrigin(origin) {
      const { sites, origins } = visits.getState();
      if (sites.length && !origins.includes(origin)) visits.setState({ origins: [...origins, origin] });
    },
    save,
    async reaches(url) {
      const { sites, origins } = await settled();
      if (!sites.length) return false;
      const site = domainOf(url);
      if (sites.includes(site) || store.isSeparate) return sites.includes(site);
      for (const origin of origins) {
        if (domainOf(origin) === site || (await sharedCookies(store, url, origin)).length) return true;
      }
      return false;
    },
    trackView(end) {
      views.add(end);
      // To keep a cookie, iOS writes it again, which could undo what another view has just been sent.
      return () => void (views.delete(end) && !views.size && save());
    },
    signOut: () =>
      inTurn(async () => {
        // An open page would store its sign-in again.
        [...views].forEach((end) => end());
        await clear();
        visits.setState(NO_VISITS);
      }),
  };
}
