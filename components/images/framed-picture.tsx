import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { fitInside, shownSize, type Size } from '~/lib/images/fit';
import { usePictureFile } from '~/stores/use-picture-file';
import type { ExtractionSummary } from '~/types/extraction';
import type { ImageItem } from '~/types/image';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Backdrop } from './backdrop';
import { FileImage, pixelsAcross } from './picture';

export interface FramedPictureProps {
  page: ExtractionSummary;
  image: ImageItem;
  frame: Size;
  /** The width, in points, that the file must suit. Without it, the picture's own file is shown. */
  shownWidth?: number;
  /** Whether it says why there is nothing to show, unless that is a failed download, which has its own notice. */
  explains?: boolean;
}

/** A whole picture in the middle of a frame, over a backdrop of its own size. */
export function FramedPicture({ page, image, frame, shownWidth, explains }: FramedPictureProps): ReactElement {
  const { path, failure } = usePictureFile(page, image, pixelsAcross(shownWidth));
  // Each says what it is about, since the grid hands this component one picture after another.
  const [drawn, setDrawn] = useState<({ id: string } & Size) | null>(null);
  const [brokenPath, setBrokenPath] = useState<string | null>(null);
  const problem = path && path === brokenPath ? 'This device can’t show this file.' : failure;

  if (!path || problem) {
    return (
      <View className="items-center justify-center gap-2 px-6" style={frame}>
        <View className={problem ? undefined : 'opacity-30'}>
          <Icon as={problem ? ImageOff : ImageIcon} size={24} tone="muted-foreground" />
        </View>
        {problem && explains && problem !== image.downloadError ? (
          <Text variant="detail" className="text-center">
            {problem}
          </Text>
        ) : null}
      </View>
    );
  }

  const size = shownSize(image, frame);
  // A smaller variant may be cropped to another shape.
  const covered = drawn?.id === image.id ? fitInside(drawn, size) : null;
  return (
    <View className="items-center justify-center" style={frame}>
      {covered ? (
        <View
          className="absolute border border-border"
          style={{ width: covered.width + 2, height: covered.height + 2 }}
        >
          {path.endsWith('.jpg') ? null : <Backdrop {...covered} />}
        </View>
      ) : null}
      <FileImage
        path={path}
        recyclingKey={image.id}
        style={size}
        onLoad={({ source }) => setDrawn({ id: image.id, ...(source.width && source.height ? source : size) })}
        onError={() => setBrokenPath(path)}
      />
    </View>
  );
}
