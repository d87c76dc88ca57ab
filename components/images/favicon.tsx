import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ListedPage } from '~/types/extraction';
import { Icon } from '../ui/icon';
import { FileImage } from './picture';

/** Only ever the downloaded file, so that lists make no requests. */
export function Favicon({ page: { faviconPath } }: { page: ListedPage }): ReactElement {
  const [broken, setBroken] = useState<string | null>(null);
  return (
    <View aria-hidden className="h-9 w-9 items-center justify-center rounded-lg bg-muted">
      {faviconPath && faviconPath !== broken ? (
        <FileImage
          path={faviconPath}
          recyclingKey={faviconPath}
          style={{ width: 20, height: 20 }}
          onError={() => setBroken(faviconPath)}
        />
      ) : (
        <Icon as={Globe} tone="muted-foreground" />
      )}
    </View>
  );
}
