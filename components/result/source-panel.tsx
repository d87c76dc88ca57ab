import Copy from 'lucide-react-native/icons/copy';
import Search from 'lucide-react-native/icons/search';
import { useContext, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatCount } from '~/lib/text/format';
import {
  codeEventSchema,
  type CodeCommand,
  type CodeEvent,
  type CodeLanguage,
  type CodeState,
} from '~/types/code-viewer';
import bundle from '~/viewer/dist/code.json';
import { copyText } from '../share/copy-text';
import { BarRow, BottomBar } from '../ui/bottom-bar';
import { Button } from '../ui/button';
import { HeaderFoldContext } from '../ui/header-fold';
import { Text } from '../ui/text';
import { ToggleChip } from '../ui/toggle-chip';
import { ContentView, type ContentViewHandle } from '../viewer/content-view';
import { FindBar } from '../viewer/find-bar';

type Shown = Extract<CodeEvent, { type: 'shown' }>;

export interface SourcePanelProps {
  language: CodeLanguage;
  code: string;
  detail: string;
  /** Null while Find is closed. */
  find: string | null;
  onFind(find: string | null): void;
  /** Said when it is copied. */
  warning?: string;
  actions: ReactNode;
}

function describeShown(shown: Shown | null, pretty: boolean): string {
  if (shown?.pretty !== pretty) return pretty ? 'Formatting…' : 'Opening…';
  if (shown.failed) return 'Could not be formatted';
  return `${formatCount(shown.lines, 'line')}${pretty ? ', formatted' : ''}`;
}

/** Code of any size, to read. Copying gives the original, however it is shown. */
export function SourcePanel(props: SourcePanelProps): ReactElement {
  const { language, code, detail, find, onFind, warning, actions } = props;
  const name = language.toUpperCase();
  const view = useRef<ContentViewHandle<CodeCommand>>(null);
  const { onScroll } = useContext(HeaderFoldContext);
  const { fontScale } = useWindowDimensions();
  const [wrap, setWrap] = useState(true);
  const [pretty, setPretty] = useState(false);
  const [shown, setShown] = useState<Shown | null>(null);
  const [matches, setMatches] = useState({ count: 0, current: 0 });

  function receive(event: CodeEvent): void {
    if (event.type === 'shown') setShown(event);
    else if (event.type === 'matches') setMatches(event);
    else onScroll(event.offset, event.range);
  }

  return (
    <>
      <Text variant="caption" className="border-b border-border px-4 py-1.5">
        {`${detail} · ${describeShown(shown, pretty)}`}
      </Text>
      <ContentView
        ref={view}
        label={name}
        bundle={bundle}
        state={{ code, language, fontScale, wrap, pretty, find: find ?? '' } satisfies CodeState}
        events={codeEventSchema}
        onEvent={receive}
      />
      <BottomBar className="px-0">
        {find === null ? (
          <BarRow label="Code">
            <View className="flex-row gap-1.5">
              <ToggleChip label="Wrap" checked={wrap} onChange={setWrap} />
              <ToggleChip label="Pretty" checked={pretty} onChange={setPretty} />
            </View>
            <View className="flex-row">
              <Button label="Find" icon={Search} variant="ghost" size="icon" onPress={() => onFind('')} />
              <Button
                label="Copy"
                icon={Copy}
                variant="ghost"
                size="icon"
                onPress={() => copyText(name, code, language, warning)}
              />
              {actions}
            </View>
          </BarRow>
        ) : (
          <FindBar
            label="Find in the code"
            query={find}
            matches={matches}
            onQuery={onFind}
            onStep={(step) => view.current?.run({ step })}
            onClose={() => onFind(null)}
          />
        )}
      </BottomBar>
    </>
  );
}
