import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '~/types/host';

export const preferences: KeyValueStore = AsyncStorage;
