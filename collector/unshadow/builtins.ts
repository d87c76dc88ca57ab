// A page can replace any global (`var JSON`), hide it (`class Map {}`), or replace a built-in method.
// So this file names no global but `window` and `document`, which a page can't take.
import { PAGE_GLOBALS } from '~/types/page-globals';

type Realm = Window & typeof globalThis;
type Holder = Record<string, unknown>;

interface Natives {
  globals: Holder;
  getters: Record<string, (() => unknown) | undefined>;
  methods: [holder: Holder, originals: Holder][];
}

/** Globals whose value belongs to one window. Those that change are read as `window.scrollY`, never by bare name. */
const WINDOW_GETTERS = ['innerHeight', 'innerWidth', 'navigator', 'performance', 'scrollX', 'scrollY'];
/** Methods whose function has another name. */
const ALIASES = ['constructor', 'trimLeft', 'trimRight'];

const page = window as unknown as Holder;
const { create, getOwnPropertyDescriptor, getOwnPropertyNames, getPrototypeOf } = {}.constructor as ObjectConstructor;

function isNative(value: unknown, name: string): boolean {
  if (typeof value !== 'function') {
    // `JSON` and `performance` have their names as tags, but any plain object has the tag "Object".
    return name !== 'Object' && {}.toString.call(value).toLowerCase() === `[object ${name.toLowerCase()}]`;
  }
  const isNamed = value.name === name || value.name === `bound ${name}`;
  return isNamed && /\[native code\]\s*\}\s*$/.test(isNative.toString.call(value));
}

function methodHolders({ Array, Object, String, JSON }: Realm): Holder[] {
  return [Array, Array.prototype, Object, Object.prototype, String.prototype, JSON] as unknown as Holder[];
}

/** Takes what is still the engine's own in `realm`, and the rest from `spare`. */
function snapshot(realm: Holder, spare: () => Natives | undefined): Natives {
  const { globals, getters }: Omit<Natives, 'methods'> = { globals: create(null), getters: create(null) };
  for (const name of PAGE_GLOBALS) {
    globals[name] = isNative(realm[name], name) ? realm[name] : (recoverGlobal(name, spare) ?? realm[name]);
  }
  for (const name of WINDOW_GETTERS) {
    getters[name] = getOwnPropertyDescriptor(realm, name)?.get ?? spare()?.getters[name];
  }
  const methods = methodHolders(globals as unknown as Realm).map((holder, index): [Holder, Holder] => {
    const originals: Holder = create(null);
    for (const name of getOwnPropertyNames(holder)) {
      if (typeof holder[name] !== 'function' || ALIASES.indexOf(name) >= 0) continue;
      const original = isNative(holder[name], name) ? holder[name] : spare()?.methods[index]?.[1][name];
      if (original) originals[name] = original;
    }
    return [holder, originals];
  });
  return { globals, getters, methods };
}

function recoverGlobal(name: string, spare: () => Natives | undefined): unknown {
  // Another frame's classes would fail `instanceof`, so these are found through values of this page.
  const { createElement, createTextNode } = getPrototypeOf(document) as Document;
  const nodes = [
    document,
    createTextNode.call(document, ''),
    ...['form', 'slot'].map((tag) => createElement.call(document, tag)),
  ];
  for (const sample of [[], '', 0, true, /./, isNative, (async () => undefined)(), ...nodes]) {
    for (let type = getPrototypeOf(sample); type; type = getPrototypeOf(type)) {
      if (isNative(type.constructor, name)) return type.constructor;
    }
  }
  const value = spare()?.getters[name]?.call(window) ?? spare()?.globals[name];
  return typeof value === 'function' && /^[a-z]/.test(name) ? value.bind(window) : value;
}

function snapshotOfFreshFrame(): Natives | undefined {
  const { createElementNS, querySelector } = getPrototypeOf(document) as Document;
  const frame = createElementNS.call(document, 'http://www.w3.org/1999/xhtml', 'iframe') as HTMLIFrameElement;
  try {
    querySelector.call(document, ':root')?.appendChild(frame);
    return snapshot(frame.contentWindow as unknown as Holder, () => undefined);
  } catch {
    // A sandboxed page may not read its own frames.
    return undefined;
  } finally {
    frame.remove();
  }
}

let taken: Natives | undefined;

/** Taken at the first call. A frame is slow to make, so it is made only if the page has changed something by then. */
function natives(): Natives {
  let spare: Natives | undefined;
  return (taken ??= snapshot(page, () => (spare ??= snapshotOfFreshFrame())));
}

/** The engine's own `PAGE_GLOBALS`. */
export function nativeGlobals(): Realm {
  return natives().globals as unknown as Realm;
}

/** Runs `work` with the engine's own globals and methods in their places, and then puts the page's back. */
export function withBuiltins<T>(work: () => T): T {
  const { globals, getters, methods } = natives();
  const { set } = nativeGlobals().Reflect;
  const replaced: [Holder, string, unknown][] = [];

  function swap(holder: Holder, name: string, value: unknown): void {
    const own = holder[name];
    if (own !== value && !isNative(own, name) && set(holder, name, value))
      replaced[replaced.length] = [holder, name, own];
  }

  for (const name in globals) swap(page, name, globals[name]);
  for (const name in getters) {
    if (!getOwnPropertyDescriptor(page, name)?.get) swap(page, name, getters[name]?.call(window));
  }
  for (const [holder, originals] of methods) {
    for (const name in originals) swap(holder, name, originals[name]);
    swap(holder, 'toJSON', undefined);
  }
  try {
    return work();
  } finally {
    for (const [holder, name, own] of replaced) set(holder, name, own);
  }
}
