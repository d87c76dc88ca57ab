import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { specimenEventSchema, type SpecimenEvent, type SpecimenState } from '~/types/specimen';
import bundle from '~/viewer/dist/specimen.json';
import { useTheme } from '../theme/use-theme';
import { Alert } from '../ui/alert';
import { ContentView } from '../viewer/content-view';

/** That of the Latin lines, so that the dialog seldom moves when they come. */
const USUAL_HEIGHT = 187;
const FAILURES = {
  unreadable: 'This file is not a font that a browser can read.',
  'no-characters': 'No letters or icons were found in this font.',
};

/** `base64` is undefined while the file is on its way. */
export function Specimen({ base64, weight }: { base64?: string; weight: string }): ReactElement {
  const [said, setSaid] = useState<SpecimenEvent>({ type: 'height', height: USUAL_HEIGHT });
  const { color } = useTheme();
  if (said.type === 'failed') return <Alert icon={TriangleAlert} tone="warning" title={FAILURES[said.reason]} />;
  return (
    <View className="overflow-hidden rounded-lg border border-border">
      {/* It takes no touches, so that the dialog scrolls under a finger. */}
      <View className="justify-center" style={{ height: said.height + 1, pointerEvents: 'none' }}>
        {base64 === undefined ? (
          <ActivityIndicator aria-label="Fetching the font" color={color('muted-foreground')} />
        ) : (
          <ContentView
            label="Specimen"
            bundle={bundle}
            state={{ base64, weight } satisfies SpecimenState}
            events={specimenEventSchema}
            onEvent={setSaid}
          />
        )}
      </View>
    </View>
  );
}
