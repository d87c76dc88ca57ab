import { useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import type { ZodType } from 'zod';
import { ViewerFrame } from '~/platform/viewer-frame';
import type { ViewerFrameHandle, ViewerFrameProps, ViewerMessage } from '~/types/viewer';
import { cssVariables } from '../theme/palette';
import { useTheme, type Theme } from '../theme/use-theme';

export interface ContentViewHandle<Command> {
  run(command: Command): void;
}

export interface ContentViewProps<State, Command, Event> extends Omit<ViewerFrameProps, 'onMessage'> {
  ref?: Ref<ContentViewHandle<Command>>;
  /** A field is sent again when it is no longer the same value, so large ones must be memoised. */
  state: State;
  /** All that the view may say. Anything else is dropped. */
  events: ZodType<Event>;
  onEvent(event: Event): void;
}

/** Our own content in a web view, in the app's theme. Its other end is viewer/connect.ts. */
export function ContentView<State extends object, Command, Event>(
  props: ContentViewProps<State, Command, Event>,
): ReactElement {
  const { ref, state, events, onEvent, ...frameProps } = props;
  const theme = useTheme();
  const frame = useRef<ViewerFrameHandle>(null);
  /** What the view has been told. Null until it is ready. */
  const told = useRef<{ theme?: Theme; state?: State } | null>(null);
  const post = (message: ViewerMessage<State, Command>): void => frame.current?.post(JSON.stringify(message));

  function tellChanges(): void {
    const before = told.current;
    if (!before) return;
    told.current = { theme, state };
    if (theme !== before.theme) post({ theme: { scheme: theme.scheme, variables: cssVariables(theme.palette) } });
    const changed = Object.entries(state).filter(([key, value]) => value !== before.state?.[key as keyof State]);
    if (changed.length) post({ changed: Object.fromEntries(changed) as Partial<State> });
  }

  function onMessage(message: string): void {
    const said = JSON.parse(message);
    if (said.type === 'ready') {
      told.current = {};
      return tellChanges();
    }
    const event = events.safeParse(said);
    if (event.success) onEvent(event.data);
  }

  useEffect(tellChanges);
  useImperativeHandle(ref, () => ({ run: (command) => post({ command }) }));
  return <ViewerFrame ref={frame} onMessage={onMessage} {...frameProps} />;
}
