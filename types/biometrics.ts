/** The strongest way in which the device can tell its owner. Biometrics always come with a passcode. */
export type Enrolment = 'none' | 'passcode' | 'biometrics';

export type OwnerCheck = 'passed' | 'cancelled' | 'failed';

export interface Biometrics {
  enrolment(): Promise<Enrolment>;
  /** Shows the system's prompt, which falls back to the passcode. With nothing enrolled it always fails. */
  checkOwner(reason: string): Promise<OwnerCheck>;
}
