import type { ReactNode } from 'react';

export function SyncCard(): ReactNode {
  return null;
}
