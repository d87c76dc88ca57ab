import { createDevice } from '~/lib/device';
import { platform } from './services';

/** The app's one device: the phone, or the desktop host standing in for it. */
export const device = createDevice(platform);
