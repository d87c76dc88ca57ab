// What only a script that runs first can learn about a page's pictures.
import { nativeGlobals } from '../unshadow/builtins';
import { unshadowed } from '../unshadow/named-elements';
import { intercept } from './intercept';

/** Makes a function that says whether any script reacts to scrolling. Other pages need not be scrolled. */
export function watchScrollInterest(): () => boolean {
  const { EventTarget, IntersectionObserver } = nativeGlobals();
  let interested = false;
  intercept(IntersectionObserver.prototype, 'observe', (observe, observer, parameters) => {
    interested = true;
    return observe.apply(observer, parameters);
  });
  intercept(EventTarget.prototype, 'addEventListener', (add, target, parameters) => {
    interested ||= parameters[0] === 'scroll' || parameters[0] === 'scrollend';
    return add.apply(target, parameters);
  });
  return () => interested || typeof (window.onscroll ?? unshadowed(document).onscroll) === 'function';
}

/** The blobs that the page gives addresses to, by address. */
export function keepBlobs(): Record<string, Blob | undefined> {
  const { Blob, URL } = nativeGlobals();
  const blobs: Record<string, Blob | undefined> = {};
  intercept(URL, 'createObjectURL', (create, self, [source]) => {
    const address = create.call(self, source) as string;
    if (source instanceof Blob && !/^(video|audio)\//.test(source.type)) blobs[address] = source;
    return address;
  });
  // A blob from before the watcher ran can only be read by its address.
  intercept(
    URL,
    'revokeObjectURL',
    (revoke, self, [address]) => void (`${address}` in blobs && revoke.call(self, address)),
  );
  return blobs;
}

/** Without this, a WebGL canvas reads as blank once it has been shown. */
export function keepDrawings(): void {
  intercept(nativeGlobals().HTMLCanvasElement.prototype, 'getContext', (getContext, canvas, parameters) => {
    const [type, options] = parameters;
    const isWebGl = /webgl/.test(`${type}`);
    return getContext.apply(
      canvas,
      isWebGl ? [type, { ...(options as object), preserveDrawingBuffer: true }] : parameters,
    );
  });
}
