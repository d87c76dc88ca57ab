// When the app locks. It goes by timestamps, since Android stops timers in the background.

export const LOCK_AFTER_MS = 60_000;

/** iOS is "inactive" in the app switcher, and under Face ID or a call. Android has no such state. */
export type Presence = 'active' | 'inactive' | 'background';

/** The wall clock can be set back, and the steady one may stand still while the device sleeps. So both count. */
export interface Moment {
  wall: number;
  steady: number;
}

export interface LockState {
  locked: boolean;
  presence: Presence;
  /** When the app went to the background, until it is active again. */
  leftAt: Moment | null;
}

/** What lies over the app. "blank" holds from leaving until it is known whether the app comes back locked. */
export type Cover = 'none' | 'blur' | 'blank' | 'lock';

export const AT_LAUNCH: LockState = { locked: true, presence: 'inactive', leftAt: null };

function wasAwayTooLong(leftAt: Moment, now: Moment): boolean {
  const byWallClock = now.wall - leftAt.wall;
  return byWallClock < 0 || Math.max(byWallClock, now.steady - leftAt.steady) >= LOCK_AFTER_MS;
}

export function withPresence({ locked, leftAt }: LockState, presence: Presence, now: Moment): LockState {
  if (presence === 'inactive') return { locked, presence, leftAt };
  if (presence === 'background') return { locked, presence, leftAt: leftAt ?? now };
  return { locked: locked || (leftAt !== null && wasAwayTooLong(leftAt, now)), presence, leftAt: null };
}

/** Android's passcode screen puts the app in the background, and the time spent on it must not lock it again. */
export function withPassedCheck({ presence, leftAt }: LockState, now: Moment): LockState {
  return { locked: false, presence, leftAt: leftAt && now };
}

export function coverFor({ locked, presence, leftAt }: LockState): Cover {
  if (locked) return 'lock';
  if (leftAt) return 'blank';
  return presence === 'active' ? 'none' : 'blur';
}
