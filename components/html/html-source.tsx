import { useMutation } from '@tanstack/react-query';
import FileDown from 'lucide-react-native/icons/file-down';
import { useMemo, type ReactElement } from 'react';
import { markIfPartial, PARTIAL_NOTICE } from '~/lib/extraction/condition';
import { formatKilobytes } from '~/lib/text/format';
import { utf8Length } from '~/lib/text/utf8';
import type { Extraction } from '~/types/extraction';
import { SourcePanel, type SourcePanelProps } from '../result/source-panel';
import { shareText } from '../share/share-text';
import { Button } from '../ui/button';
import { showFailure } from '../ui/toasts';

/** The file is UTF-8 whatever its own tags declare, and browsers believe this mark over them. */
const BYTE_ORDER_MARK = '\ufeff';

export interface HtmlSourceProps extends Pick<SourcePanelProps, 'find' | 'onFind'> {
  extraction: Extraction;
}

export function HtmlSource({ extraction, find, onFind }: HtmlSourceProps): ReactElement {
  const { title, html, partial } = extraction;
  const size = useMemo(() => formatKilobytes(utf8Length(html)), [html]);
  const sharing = useMutation({
    mutationFn: () => shareText(markIfPartial(extraction, title), 'html', BYTE_ORDER_MARK + html),
    onError: showFailure,
  });
  return (
    <SourcePanel
      language="html"
      code={html}
      detail={`As rendered · ${size}`}
      find={find}
      onFind={onFind}
      warning={partial ? PARTIAL_NOTICE : undefined}
      actions={
        <Button
          label="Share the HTML as a file"
          icon={FileDown}
          variant="ghost"
          size="icon"
          busy={sharing.isPending}
          onPress={() => sharing.mutate()}
        />
      }
    />
  );
}
