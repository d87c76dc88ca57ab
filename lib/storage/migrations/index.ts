import baseline from './006-baseline';
import version7 from './007';

/** Each script with the format version that it leaves, in order. A released one is never changed. */
export const MIGRATIONS = [
  { version: 6, script: baseline },
  { version: 7, script: version7 },
];

export const FORMAT_VERSION = Math.max(...MIGRATIONS.map(({ version }) => version));
