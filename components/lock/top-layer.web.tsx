import { Portal, Root } from '@rn-primitives/dialog';
import type { PropsWithChildren, ReactElement } from 'react';

/** Dialogs are drawn at the document's body, outside the app's root, so everything there is hidden. */
const STYLES = `
  body > :not(#top-layer), body > :not(#top-layer) * { visibility: hidden !important }
  #top-layer dialog { display: flex; width: 100%; height: 100%; max-width: none; max-height: none; padding: 0; border: 0;
    background: hsl(var(--background)); pointer-events: auto }`;

function showOnTop(dialog: HTMLDialogElement): () => void {
  // An open dialog underneath would close on these, taking them for a press outside it or for its own Escape.
  const keepHere = (event: Event): void => event.stopPropagation();
  const keepEscape = (event: KeyboardEvent): void => (event.key === 'Escape' ? keepHere(event) : undefined);
  dialog.addEventListener('pointerdown', keepHere);
  addEventListener('keydown', keepEscape, true);
  // Browsers close a modal dialog on Escape.
  dialog.addEventListener('close', () => dialog.isConnected && dialog.showModal());
  dialog.showModal();
  return () => removeEventListener('keydown', keepEscape, true);
}

/** An opaque layer over the whole document, which a modal `<dialog>` also makes inert. */
export function TopLayer({ children }: PropsWithChildren): ReactElement {
  return (
    <Root open>
      <Portal>
        <div id="top-layer">
          <style>{STYLES}</style>
          <dialog ref={showOnTop} aria-label="Locked">
            {children}
          </dialog>
        </div>
      </Portal>
    </Root>
  );
}
