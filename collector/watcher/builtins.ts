// Old libraries replace built-in functions with ones that behave differently, and we share the page's globals.

type Realm = Window & typeof globalThis;
type Holder = Record<string, unknown>;

const GLOBALS = ['Map', 'Set', 'WeakMap', 'WeakSet', 'Node', 'NodeFilter', 'Element', 'Text', 'TextEncoder'];

function holdersOf(realm: Realm): Holder[] {
  const { Array, Object, String, JSON } = realm;
  return [Array, Array.prototype, Object, Object.prototype, String.prototype, JSON] as unknown as Holder[];
}

/** The realm's built-in functions, holder by holder, with the global ones last. */
function snapshot(realm: Realm): Holder[] {
  const copy = (holder: Holder, names: string[]): Holder => {
    const functions: Holder = Object.create(null);
    for (const name of names) if (typeof holder[name] === 'function') functions[name] = holder[name];
    return functions;
  };
  const copies = holdersOf(realm).map((holder) => copy(holder, Object.getOwnPropertyNames(holder)));
  copies.push(copy(realm as unknown as Holder, GLOBALS));
  return copies;
}

function snapshotOfFreshFrame(): Holder[] {
  const frame = document.documentElement.appendChild(document.createElement('iframe'));
  try {
    return snapshot(frame.contentWindow as Realm);
  } finally {
    frame.remove();
  }
}

/** Whether `value` is the engine's own function of this name, which in a fresh frame is another object. */
function isNative(value: unknown, original: unknown): boolean {
  return (
    typeof value === 'function' &&
    value.name === (original as () => void).name &&
    /\[native code\]\s*\}\s*$/.test(Function.prototype.toString.call(value))
  );
}

/** Makes a function that runs work with the engine's own built-ins, and then puts the page's back. */
export function guardBuiltins(pageHasRun: boolean): <T>(work: () => T) => T {
  const natives = pageHasRun ? snapshotOfFreshFrame() : snapshot(window);
  const holders = [...holdersOf(window), window as unknown as Holder];

  return (work) => {
    const restore: (() => void)[] = [];
    const swap = (holder: Holder, name: string, value: unknown): void => {
      const replaced = holder[name];
      if (Reflect.set(holder, name, value)) restore.push(() => Reflect.set(holder, name, replaced));
    };
    for (let index = 0; index < holders.length; index++) {
      const holder = holders[index] as Holder;
      const originals = natives[index] as Holder;
      for (const name in originals) {
        if (holder[name] !== originals[name] && !isNative(holder[name], originals[name]))
          swap(holder, name, originals[name]);
      }
      if (holder.toJSON && holder !== (window as unknown)) swap(holder, 'toJSON', undefined);
    }
    try {
      return work();
    } finally {
      for (const undo of restore) undo();
    }
  };
}
