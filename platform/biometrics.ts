import { authenticateAsync, getEnrolledLevelAsync, isEnrolledAsync, SecurityLevel } from 'expo-local-authentication';
import type { Biometrics } from '~/types/biometrics';

export const NO_BIOMETRICS = 'Set up a face or fingerprint in this device’s settings to use the lock.';

export const biometrics: Biometrics = {
  async enrolment() {
    // On iOS only the first of these still sees biometrics that too many tries have locked out.
    if (await isEnrolledAsync()) return 'biometrics';
    return (await getEnrolledLevelAsync()) === SecurityLevel.NONE ? 'none' : 'passcode';
  },
  async checkOwner(reason) {
    const result = await authenticateAsync({ promptMessage: reason, disableDeviceFallback: false });
    if (result.success) return 'passed';
    return result.error.endsWith('_cancel') ? 'cancelled' : 'failed';
  },
};
