import { create } from 'zustand';
import { AT_LAUNCH, coverFor, withPassedCheck, withPresence } from '~/lib/lock/lock-state';
import type { Cover, LockState, Moment, Presence } from '~/lib/lock/lock-state';
import { biometrics } from '~/platform/biometrics';
import type { OwnerCheck } from '~/types/biometrics';
import { changeSettings, useSettings } from './settings';

/** It runs with the lock off too, where it covers nothing. */
export const useLock = create<LockState>(() => AT_LAUNCH);

function now(): Moment {
  return { wall: Date.now(), steady: performance.now() };
}

export function useCover(): Cover {
  const isEnabled = useSettings((settings) => settings.lockEnabled);
  return useLock((state) => (isEnabled ? coverFor(state) : 'none'));
}

export function notePresence(presence: Presence): void {
  useLock.setState((state) => withPresence(state, presence, now()));
}

function noteCheck(check: OwnerCheck): OwnerCheck {
  if (check === 'passed') useLock.setState((state) => withPassedCheck(state, now()));
  return check;
}

/** "impossible" if the device has lost its passcode, so that no check could ever pass. */
export async function unlock(): Promise<OwnerCheck | 'impossible'> {
  if ((await biometrics.enrolment()) === 'none') return 'impossible';
  return noteCheck(await biometrics.checkOwner('Unlock Page Extractor'));
}

/** Asks the owner, if the lock is on. A device with no passcode can't, but only its owner could have removed that. */
export async function confirmOwner(reason: string): Promise<OwnerCheck> {
  const needsCheck = useSettings.getState().lockEnabled && (await biometrics.enrolment()) !== 'none';
  return noteCheck(needsCheck ? await biometrics.checkOwner(reason) : 'passed');
}

/** Asks the owner first. */
export async function setLockEnabled(lockEnabled: boolean): Promise<OwnerCheck> {
  const check = lockEnabled
    ? noteCheck(await biometrics.checkOwner('Turn on the lock'))
    : await confirmOwner('Turn off the lock');
  if (check === 'passed') await changeSettings({ lockEnabled });
  return check;
}
