import { useEffect } from 'react';
import { completeItem } from './library-actions';

export function useDueFiles(id: string): void {
  // The item shows what is missing, and tries again when it is next opened.
  useEffect(() => void completeItem(id).catch(() => undefined), [id]);
}
