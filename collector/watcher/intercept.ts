import { nativeGlobals } from '../unshadow/builtins';

export type Callback = (...parameters: unknown[]) => unknown;

/** Replaces a method by a proxy, which keeps its name and its native look. */
export function intercept<Holder extends object>(
  holder: Holder,
  name: keyof Holder,
  apply: (original: Callback, self: unknown, parameters: unknown[]) => unknown,
): void {
  const { Proxy, Reflect } = nativeGlobals();
  if (typeof holder[name] === 'function') Reflect.set(holder, name, new Proxy(holder[name] as Callback, { apply }));
}
