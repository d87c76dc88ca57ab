import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ExtractionSummary } from '~/types/extraction';
import { Icon } from '../ui/icon';
import { Picture } from './picture';

/** A saved page shows only a favicon that is on the device, so that the library makes no requests. */
export function Favicon({ page }: { page: ExtractionSummary }): ReactElement {
  const { faviconUrl, faviconPath, saved } = page;
  const source = faviconPath ?? (saved ? null : faviconUrl);
  const [broken, setBroken] = useState<string | null>(null);
  return (
    <View aria-hidden className="h-9 w-9 items-center justify-center rounded-lg bg-muted">
      {source && source !== broken ? (
        <Picture
          page={page}
          image={{ src: faviconUrl ?? source, localPath: faviconPath }}
          style={{ width: 20, height: 20 }}
          onError={() => setBroken(source)}
        />
      ) : (
        <Icon as={Globe} tone="muted-foreground" />
      )}
    </View>
  );
}
