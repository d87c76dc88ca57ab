import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { describeFace, describeOrigin } from '~/lib/fonts/families';
import { formatByteCount } from '~/lib/text/format';
import { useFontFile } from '~/stores/use-font-file';
import type { FontItem } from '~/types/details';
import type { ExtractionSummary } from '~/types/extraction';
import { copyText } from '../share/copy-text';
import { ActionMenu } from '../ui/action-menu';
import { Alert } from '../ui/alert';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { FactTable } from '../ui/fact-table';
import { Specimen } from './specimen';

export interface FontDialogProps {
  page: ExtractionSummary;
  font: FontItem;
  onClose(): void;
}

export function FontDialog({ page, font, onClose }: FontDialogProps): ReactElement {
  const { family, weight, sourceUrl, format } = font;
  const { data, error, isLoading, refetch } = useFontFile(page, font);
  return (
    <Dialog title={family} description={describeFace(font)} onClose={onClose}>
      {data || isLoading ? (
        <Specimen base64={data?.base64} weight={weight} />
      ) : error ? (
        <>
          <Alert
            icon={TriangleAlert}
            tone="warning"
            title="This font could not be loaded"
            description={error.message}
          />
          <Button label="Retry" icon={RotateCw} variant="outline" onPress={() => refetch()} />
        </>
      ) : null}
      <FactTable
        facts={[
          { name: 'Size', value: isLoading ? '…' : data && formatByteCount(data.sizeBytes), isKey: true },
          { name: 'Format', value: format },
          { name: 'File', value: describeOrigin(font) },
        ]}
      />
      <ActionMenu
        onClose={onClose}
        actions={[
          sourceUrl !== null && { label: 'Copy address', icon: Copy, run: () => copyText('Address', sourceUrl) },
          { label: 'Copy family name', icon: Copy, run: () => copyText('Family', family) },
        ]}
      />
    </Dialog>
  );
}
