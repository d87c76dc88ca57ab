import { isOpenable } from '~/lib/address/openable';
import { openOutside } from '../result/navigation';

export async function followLink(href: string): Promise<void> {
  if (isOpenable(href)) openOutside(href);
}
