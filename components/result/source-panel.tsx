import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { copyText } from '../share/copy-text';
import { Button } from '../ui/button';
import { CodeViewer } from '../ui/code-viewer';
import { Text } from '../ui/text';

export interface SourcePanelProps {
  /** What the text is, as in "HTML copied". */
  name: string;
  code: string;
  detail: string;
  /** Said when it is copied. */
  warning?: string;
  actions?: ReactNode;
}

export function SourcePanel({ name, code, detail, warning, actions }: SourcePanelProps): ReactElement {
  return (
    <>
      <View className="flex-row items-center gap-2 border-b border-border px-4 py-2">
        <Text variant="detail" className="flex-1">
          {detail}
        </Text>
        {actions}
        <Button
          label="Copy"
          icon={Copy}
          variant="outline"
          size="small"
          onPress={() => copyText(name, code, 'txt', warning)}
        />
      </View>
      <CodeViewer label={name} code={code} />
    </>
  );
}
