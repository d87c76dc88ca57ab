import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { WebView } from 'react-native-webview';
import { TEMP_FOLDER } from '~/lib/storage/paths';
import { viewerPage } from '~/lib/viewer/page';
import type { ViewerBundle, ViewerFrameHandle, ViewerFrameProps } from '~/types/viewer';
import { device } from './device';

type Source = { uri: string } | { html: string };

/** Addresses outside this list would open in other apps, without our being asked. */
const EVERY_ORIGIN = ['*'];
const CLEAR = { backgroundColor: 'transparent' };
/** By bundle, the folder to which this run of the app wrote its page. */
const folders = new Map<ViewerBundle, string>();

/** iOS lets a page read the files folder only if it is a file in that folder. With a full disk, the text still shows. */
async function sourceFor(bundle: ViewerBundle): Promise<Source> {
  const { files, randomId } = device.platform;
  const name = `${bundle.name}.html`;
  try {
    let folder = folders.get(bundle);
    if (!folder || !(await files.list(folder)).length) {
      folder = `${TEMP_FOLDER}/${randomId()}`;
      await files.append(`${folder}/${name}`, new TextEncoder().encode(viewerPage(bundle, device.platform)));
      folders.set(bundle, folder);
    }
    return { uri: files.uri(`${folder}/${name}`) };
  } catch {
    return { html: viewerPage(bundle, device.platform) };
  }
}

/** It goes by the random folder and the name, since the system may spell the start of the path in another way. */
function isOwnPage(url: string, source: Source): boolean {
  if ('html' in source) return url === 'about:blank';
  return url.startsWith('file:') && url.endsWith(source.uri.slice(source.uri.lastIndexOf(`/${TEMP_FOLDER}/`)));
}

/** iOS asks about a captured page's frames too. They hold their own content, and inherit the page's policy. */
function isOwnFrame({ url, isTopFrame }: { url: string; isTopFrame: boolean }): boolean {
  return !isTopFrame && /^(about:(blank|srcdoc)$|data:text\/html)/.test(url);
}

export function ViewerFrame({
  ref,
  bundle,
  label,
  onMessage,
}: ViewerFrameProps & { ref: Ref<ViewerFrameHandle> }): ReactNode {
  const view = useRef<WebView>(null);
  const [source, setSource] = useState<Source | null>(null);
  useEffect(() => {
    if (!source) void sourceFor(bundle).then(setSource);
  }, [bundle, source]);
  useImperativeHandle(
    ref,
    () => ({ post: (message) => view.current?.injectJavaScript(`postMessage(${JSON.stringify(message)}, '*'); true`) }),
    [],
  );
  if (!source) return null;

  // The system ends a view's process when memory is short. A new view says that it is ready, and is told all again.
  const replace = (): void => setSource(null);
  return (
    <WebView
      ref={view}
      aria-label={label}
      source={source}
      style={CLEAR}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={(request) => isOwnPage(request.url, source) || isOwnFrame(request)}
      onOpenWindow={() => undefined}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={replace}
      onRenderProcessGone={replace}
      allowFileAccess
      allowingReadAccessToURL={device.platform.files.uri('')}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      decelerationRate={0.998}
      // The viewers apply the system's text size themselves, since iOS doesn't.
      textZoom={100}
    />
  );
}
