import { useEffect, useState } from 'react';
import { catalogueOf, type Catalogue } from '~/lib/links/catalogue';
import type { LinkItem } from '~/types/link';

/** The links' catalogue, made ready between frames. It starts anew only when added pages bring more links. */
export function useCatalogue(links: LinkItem[]): Catalogue {
  const [kept, keep] = useState(() => catalogueOf(links));
  const catalogue = kept.size === links.length ? kept : catalogueOf(links);
  if (catalogue !== kept) keep(catalogue);

  useEffect(() => {
    let timer = setTimeout(function step(): void {
      if (catalogue.prepareSome()) timer = setTimeout(step);
    });
    return () => clearTimeout(timer);
  }, [catalogue]);
  return catalogue;
}
