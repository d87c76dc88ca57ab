/** Release 1.0.0 recorded a status only in the message of a failed download. */
const errorStatus = (table: string): string => `
  ALTER TABLE ${table} ADD COLUMN error_status INTEGER;
  UPDATE ${table} SET error_status = CAST(substr(download_error, -4, 3) AS INTEGER)
    WHERE download_error GLOB 'The server answered with status [45][0-9][0-9].';`;

export default `
  ALTER TABLE images ADD COLUMN alt_missing INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE images ADD COLUMN referrer_policy TEXT;
  UPDATE images SET alt_missing = 1 WHERE kind = 'img' AND alt IS NULL;
  ${errorStatus('images')}

  ALTER TABLE links ADD COLUMN texts TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE links ADD COLUMN display_text TEXT;
  ALTER TABLE links ADD COLUMN name_missing INTEGER NOT NULL DEFAULT 0;
  UPDATE links SET texts = iif(text = '', '[]', json_array(text)), name_missing = text = '';

  ALTER TABLE sources ADD COLUMN referrer_policy TEXT;
  ALTER TABLE sources ADD COLUMN charset TEXT;
  ALTER TABLE sources ADD COLUMN fallback_charset TEXT NOT NULL DEFAULT 'UTF-8';
  UPDATE sources SET fallback_charset = meta.value FROM meta
    WHERE meta.extraction_id = sources.extraction_id AND "group" = 'property' AND "key" = 'charset' AND value <> 'UTF-8';
  ${errorStatus('sources')}
`;
