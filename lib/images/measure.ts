import { imageMeta } from 'image-meta';
import pLimit from 'p-limit';
import { withScope } from '~/lib/async/scope';
import type { DetailOptions } from '~/lib/extraction/fill-details';
import { readBody } from '~/lib/http/body';
import { request, type PageAccess } from '~/lib/http/request';
import type { ImageItem } from '~/types/image';
import type { Fetch } from '~/types/platform';

/** Finds the true size of each picture that the view had not loaded. */
export async function measureImages(
  fetch: Fetch,
  images: ImageItem[],
  access: PageAccess,
  { signal, onEdit }: DetailOptions,
): Promise<void> {
  const unmeasured = images.filter((image) => image.width === null);
  await pLimit(4).map(unmeasured, ({ id, src }) =>
    withScope(10_000, signal, async (scope) => {
      const { width = null, height = null } = imageMeta(await readBody(await request(fetch, src, { access, scope })));
      onEdit({ patch: { images: [{ id, width, height }] } });
    }).catch(() => undefined),
  );
}
