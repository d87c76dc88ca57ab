import type { KeyValueStore } from '~/types/host';
import { host } from './host/connection';

export const preferences: KeyValueStore = { getItem: host.getItem, setItem: host.setItem, removeItem: host.removeItem };
