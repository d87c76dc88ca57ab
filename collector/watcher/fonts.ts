import { nativeGlobals } from '../unshadow/builtins';

/** The `src` descriptor or the bytes of each face that a script makes. A face doesn't give them back. */
export function keepFontSources(): WeakMap<FontFace, string | Uint8Array> {
  const { ArrayBuffer, Proxy, Reflect, Uint8Array, WeakMap } = nativeGlobals();
  const sources = new WeakMap<FontFace, string | Uint8Array>();
  window.FontFace &&= new Proxy(window.FontFace, {
    construct(type, parameters, target) {
      const face = Reflect.construct(type, parameters, target);
      const [, source] = parameters;
      if (ArrayBuffer.isView(source))
        sources.set(face, new Uint8Array(source.buffer, source.byteOffset, source.byteLength));
      else sources.set(face, source instanceof ArrayBuffer ? new Uint8Array(source) : `${source}`);
      return face;
    },
  });
  return sources;
}
