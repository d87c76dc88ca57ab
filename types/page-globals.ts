/**
 * The globals that the collector may use by their bare names. It gets the engine's own, whatever the page declares.
 * A test fails if the bundle names any other.
 */
export const PAGE_GLOBALS = `Array BigInt Boolean Date Error Function Intl JSON Map Math Number Object Promise Proxy
  RangeError Reflect RegExp Set String Symbol TypeError WeakMap WeakSet
  ArrayBuffer DataView Float32Array Float64Array Int8Array Int16Array Int32Array Uint8Array Uint8ClampedArray
  Uint16Array Uint32Array
  atob btoa decodeURI decodeURIComponent encodeURI encodeURIComponent isFinite isNaN parseFloat parseInt
  Blob CSS CSSFontFaceRule CSSImportRule CSSMediaRule CSSStyleRule CSSStyleSheet DOMParser Document Element Event
  EventTarget FileReader HTMLCanvasElement HTMLElement HTMLFormElement HTMLSlotElement IntersectionObserver
  MutationObserver Node NodeFilter PerformanceObserver ReadableStreamDefaultReader Response ShadowRoot Text
  TextDecoder TextEncoder URL XMLHttpRequest XMLSerializer
  console fetch getComputedStyle matchMedia navigator performance requestAnimationFrame scrollTo setTimeout`.split(
  /\s+/,
);
