import type { Biometrics } from '~/types/biometrics';
import { host } from './host/connection';

export const NO_BIOMETRICS = 'The desktop host has no biometrics. The lock works on phones and tablets.';

export const biometrics: Biometrics = { enrolment: () => host.enrolment(), checkOwner: host.checkOwner };
