import { useMemo, type ReactElement } from 'react';
import { formatKilobytes } from '~/lib/text/format';
import { utf8Length } from '~/lib/text/utf8';
import type { SectionProps } from './section';
import { SourcePanel } from './source-panel';

export function HtmlSection({ extraction: { html } }: SectionProps): ReactElement {
  const size = useMemo(() => formatKilobytes(utf8Length(html)), [html]);
  return <SourcePanel name="HTML" code={html} detail={`As rendered · ${size}`} />;
}
