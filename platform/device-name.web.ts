import { host } from './host/connection';

/** The computer's name. The browser would only give its own. */
export function readDeviceName(): Promise<string> {
  return host.deviceName();
}
