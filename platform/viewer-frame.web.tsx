import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { viewerPage } from '~/lib/viewer/page';
import type { ViewerFrameHandle, ViewerFrameProps } from '~/types/viewer';
import { platform } from './services';

/** Until it has a theme its document is light, and only a frame of the same scheme is transparent. */
const FILL = { flex: 1, width: '100%', minHeight: 0, border: 0, colorScheme: 'light' };

/** The sandbox gives the frame an origin of its own, so it can reach the app by messages alone, as on a phone. */
export function ViewerFrame({
  ref,
  bundle,
  label,
  onMessage,
}: ViewerFrameProps & { ref: Ref<ViewerFrameHandle> }): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const page = useMemo(() => viewerPage(bundle, platform), [bundle]);
  useImperativeHandle(ref, () => ({ post: (message) => frame.current?.contentWindow?.postMessage(message, '*') }), []);
  const receive = useEffectEvent(({ source, data }: MessageEvent) => {
    if (source === frame.current?.contentWindow) onMessage(data);
  });
  useLayoutEffect(() => {
    const listener = (event: MessageEvent): void => receive(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);
  return <iframe ref={frame} title={label} sandbox="allow-scripts" srcDoc={page} style={FILL} />;
}
