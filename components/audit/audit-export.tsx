import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { exportAudit, type AuditFormat } from '~/lib/bulk-export/export-audit';
import { checkLinksOfPages } from '~/lib/links/check-links';
import { device } from '~/platform/device';
import { isOffline, useIsOffline } from '~/platform/network';
import { shareFile } from '~/platform/share-file';
import { runBulk, type BulkPlace } from '~/stores/library-tasks';
import { useSettings } from '~/stores/settings';
import { MIME_TYPES } from '../share/share-text';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Switch } from '../ui/switch';
import { Text } from '../ui/text';
import { showFailure } from '../ui/toasts';

const FORMATS: { format: AuditFormat; label: string }[] = [
  { format: 'pdf', label: 'PDF' },
  { format: 'md', label: '.md' },
  { format: 'csv', label: 'CSV' },
];

function checkAllLinks(ids: string[], place: BulkPlace): Promise<void> {
  const timeoutMs = useSettings.getState().timeoutSec * 1000;
  return runBulk(place, 'Checking links', ({ signal, onProgress }) =>
    checkLinksOfPages(device, ids, {
      timeoutMs,
      signal,
      isOffline,
      onProgress: (done) => onProgress?.(done, ids.length),
    }),
  );
}

export interface AuditExportProps {
  ids: string[];
  place: BulkPlace;
  onStart(): void;
}

/** The choice of one audit of many pages. */
export function AuditExport({ ids, place, onStart }: AuditExportProps): ReactElement {
  const [wantsCheck, setWantsCheck] = useState(false);
  const canCheck = !useIsOffline();
  const checksLinks = wantsCheck && canCheck;

  async function share(format: AuditFormat): Promise<void> {
    onStart();
    if (checksLinks) await checkAllLinks(ids, place);
    const path = await runBulk(place, 'Auditing', (task) => exportAudit(device, ids, { ...task, format }));
    await shareFile(path, MIME_TYPES[format]);
  }

  return (
    <Card className="gap-2 p-3">
      <View className="flex-row items-center gap-3">
        <Icon as={ClipboardCheck} size={20} tone="muted-foreground" />
        <View className="flex-1">
          <Text className="font-medium">Audit</Text>
          <Text variant="detail">Each finding with its pages, repeated titles and broken links</Text>
        </View>
      </View>
      <View className="flex-row items-center gap-3 border-t border-border pt-2">
        <View className="flex-1">
          <Text variant="label">Check links first</Text>
          <Text variant="caption">{canCheck ? 'Contacts each linked site' : 'Not while offline'}</Text>
        </View>
        <Switch label="Check links first" checked={checksLinks} disabled={!canCheck} onChange={setWantsCheck} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {FORMATS.map(({ format, label }) => (
          <Button
            key={format}
            label={label}
            aria-label={`Audit as ${label}`}
            variant="outline"
            size="small"
            className="grow"
            onPress={() => share(format).catch(showFailure)}
          />
        ))}
      </View>
    </Card>
  );
}
