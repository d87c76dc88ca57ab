// The page is in the desktop host's Chromium. This shows its pictures, under a clear text field that takes the input.
import { useEffect, useRef, type KeyboardEvent, type MouseEvent, type ReactElement } from 'react';
import type { LiveInput, LiveOutput } from '~/types/host';
import { host, outputListeners, send } from '../host/connection';

const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%' } as const;
const PICTURE = { ...FILL, objectFit: 'contain', objectPosition: 'left top' } as const;
const FIELD = { ...FILL, opacity: 0, resize: 'none', cursor: 'default', border: 0, padding: 0 } as const;

function answerTo({ kind, message }: Extract<LiveOutput, { type: 'dialog' }>): string | null {
  const text = `The page says:\n${message}`;
  if (kind === 'prompt') return prompt(text);
  if (kind === 'confirm') return confirm(text) ? '' : null;
  alert(text);
  return '';
}

function placeOf({ nativeEvent }: MouseEvent): { x: number; y: number } {
  return { x: nativeEvent.offsetX, y: nativeEvent.offsetY };
}

export function LiveFrame({ id }: { id: number }): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  const pass = (input: LiveInput): void => send(host.sendToLiveView(id, input));

  useEffect(() => {
    const screen = canvas.current!;
    const tell = (input: LiveInput): void => send(host.sendToLiveView(id, input));
    let drawing = Promise.resolve();

    async function draw(jpeg: Uint8Array<ArrayBuffer>): Promise<void> {
      const picture = await createImageBitmap(new Blob([jpeg]));
      Object.assign(screen, { width: picture.width, height: picture.height });
      screen.getContext('2d')?.drawImage(picture, 0, 0);
      picture.close();
    }

    outputListeners.set(id, (output) => {
      const next = (): void => tell({ type: 'drawn' });
      if (output.type === 'dialog') tell({ type: 'answer', text: answerTo(output) });
      else drawing = drawing.then(() => draw(output.jpeg)).then(next, next);
    });
    const observer = new ResizeObserver(() => {
      const { clientWidth: width, clientHeight: height } = screen;
      if (width && height) tell({ type: 'size', width, height });
    });
    observer.observe(screen);
    return () => {
      observer.disconnect();
      outputListeners.delete(id);
    };
  }, [id]);

  const onMouse = (type: 'mousePressed' | 'mouseReleased' | 'mouseMoved') => (event: MouseEvent) => {
    if (!event.button) pass({ type, ...placeOf(event), buttons: event.buttons, clickCount: event.detail });
  };

  const onKey = (type: 'keyDown' | 'keyUp') => (event: KeyboardEvent<HTMLTextAreaElement>) => {
    const { key, code, keyCode, altKey, ctrlKey, metaKey, shiftKey, nativeEvent } = event;
    const isCommand = (ctrlKey && !altKey) || metaKey;
    // Pasted and composed text arrives as the field's input.
    if (nativeEvent.isComposing || /^(Dead|Process|Unidentified)$/.test(key) || (isCommand && code === 'KeyV')) return;
    event.preventDefault();
    const typed = key === 'Enter' ? '\r' : [...key].length === 1 ? key : '';
    const modifiers = +altKey + 2 * +ctrlKey + 4 * +metaKey + 8 * +shiftKey;
    const text = type === 'keyDown' && !isCommand ? typed : '';
    // With AltGr, Control and Alt are only the way to a letter.
    pass({ type, key, code, keyCode, modifiers: text ? modifiers & 8 : modifiers, text });
    if (key === 'Escape') event.currentTarget.blur();
  };

  function passText(field: HTMLTextAreaElement): void {
    if (field.value) pass({ type: 'text', text: field.value });
    field.value = '';
  }

  return (
    <>
      <canvas ref={canvas} style={PICTURE} />
      <textarea
        aria-label="Live page"
        aria-description="Keys go to the page. Escape leaves it."
        autoComplete="off"
        spellCheck={false}
        style={FIELD}
        onMouseDown={onMouse('mousePressed')}
        onMouseUp={onMouse('mouseReleased')}
        onMouseMove={onMouse('mouseMoved')}
        onWheel={(event) => pass({ type: 'mouseWheel', ...placeOf(event), deltaX: event.deltaX, deltaY: event.deltaY })}
        onKeyDown={onKey('keyDown')}
        onKeyUp={onKey('keyUp')}
        onInput={(event) => event.nativeEvent.isComposing || passText(event.currentTarget)}
        onCompositionEnd={(event) => passText(event.currentTarget)}
      />
    </>
  );
}
