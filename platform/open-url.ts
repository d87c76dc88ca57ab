import { openURL } from 'expo-linking';
import { nativeAddress } from './native-address';

export const openUrl = (address: string): Promise<unknown> => openURL(nativeAddress(address));
