import { z } from 'zod';

export const MANIFEST_NAME = 'manifest.json';

export const manifestSchema = z.object({
  pages: z.array(
    z.object({
      requestedUrl: z.string(),
      finalUrl: z.string(),
      fetchedAt: z.string(),
      statusCode: z.int(),
      path: z.string(),
      /** The page or a picture did not arrive whole, so the command's next run takes it again. */
      incomplete: z.boolean().optional(),
    }),
  ),
  /** Every file but the manifest. A picture has the web addresses that gave its bytes. */
  files: z.array(z.object({ path: z.string(), sha256: z.string(), urls: z.array(z.string()).optional() })),
  failed: z.array(z.object({ requestedUrl: z.string(), error: z.string() })),
});

/** What a bulk export holds. */
export type ExportManifest = z.infer<typeof manifestSchema>;
export type ManifestPage = ExportManifest['pages'][number];
export type ManifestFile = ExportManifest['files'][number];
export type Failure = ExportManifest['failed'][number];

export function manifestPageOf(page: Omit<ManifestPage, 'path'>, path: string): ManifestPage {
  const { requestedUrl, finalUrl, fetchedAt, statusCode } = page;
  return { requestedUrl, finalUrl, fetchedAt, statusCode, path };
}
