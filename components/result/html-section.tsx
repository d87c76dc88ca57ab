import { useMemo, type ReactElement } from 'react';
import { PARTIAL_NOTICE } from '~/lib/extraction/condition';
import { formatKilobytes } from '~/lib/text/format';
import { utf8Length } from '~/lib/text/utf8';
import type { SectionProps } from './section';
import { SourcePanel } from './source-panel';

export function HtmlSection({ extraction: { html, partial } }: SectionProps): ReactElement {
  const size = useMemo(() => formatKilobytes(utf8Length(html)), [html]);
  return (
    <SourcePanel
      name="HTML"
      code={html}
      detail={`As rendered · ${size}`}
      warning={partial ? PARTIAL_NOTICE : undefined}
    />
  );
}
