export default `
  ALTER TABLE extractions ADD COLUMN desktop INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE extractions ADD COLUMN headers_status INTEGER;
  ALTER TABLE extractions ADD COLUMN previous_page_url TEXT;
  ALTER TABLE extractions ADD COLUMN redirects TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE extractions ADD COLUMN sign_in TEXT;
  ALTER TABLE extractions ADD COLUMN wall TEXT;
`;
