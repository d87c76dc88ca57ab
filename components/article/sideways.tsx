import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

export interface SidewaysProps {
  label: string;
  /** The content starts at the right. */
  rtl?: boolean;
  children: ReactNode;
}

/** Content that may be wider than the reader, and then scrolls sideways. */
export function Sideways({ label, rtl, children }: SidewaysProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scroller}
      horizontal
      nestedScrollEnabled
      role="group"
      aria-label={label}
      tabIndex={0}
      contentContainerStyle={{ flexGrow: 1 }}
      onContentSizeChange={rtl ? () => scroller.current?.scrollToEnd({ animated: false }) : undefined}
    >
      {children}
    </ScrollView>
  );
}
