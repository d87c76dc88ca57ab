import Constants from 'expo-constants';

export async function readDeviceName(): Promise<string> {
  return Constants.deviceName ?? '';
}
