import { atOnce } from '~/lib/async/steps';
import { describeReport } from '~/lib/export/report';
import { reportAsMarkdown } from '~/lib/export/report-markdown';
import { reportAsText } from '~/lib/export/report-text';
import { makeExtraction } from '../factories/extraction';

describe.each([reportAsText, reportAsMarkdown])('%p', (write) => {
  test.each(['article', 'full'])('%s says if the page was partly loaded or an error', (content) => {
    const fileOf = (overrides) => atOnce(write(describeReport(makeExtraction(overrides), content)));
    expect(fileOf({ partial: true })).toContain('only partly loaded');
    expect(fileOf({ statusCode: 503 })).toContain('answered with status 503');
    expect(fileOf({})).not.toMatch(/partly loaded|answered with/);
  });
});
