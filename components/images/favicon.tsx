import { Image } from 'expo-image';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { mayRequest } from '~/lib/address/reach';
import { device } from '~/platform/device';
import type { ExtractionSummary } from '~/types/extraction';
import { Icon } from '../ui/icon';

export function Favicon({ page }: { page: ExtractionSummary }): ReactElement {
  const { faviconUrl, faviconPath, finalUrl, saved } = page;
  const remote = !saved && faviconUrl && mayRequest(finalUrl, faviconUrl) ? faviconUrl : null;
  const uri = faviconPath ? device.platform.files.uri(faviconPath) : remote;
  const [broken, setBroken] = useState<string | null>(null);
  return (
    <View className="h-9 w-9 items-center justify-center rounded-lg bg-muted">
      {uri && uri !== broken ? (
        <Image source={uri} alt="" style={{ width: 20, height: 20 }} onError={() => setBroken(uri)} />
      ) : (
        <Icon as={Globe} tone="muted-foreground" />
      )}
    </View>
  );
}
