/** The scheme and host, whose brackets belong there, then the path with the query, and the fragment. */
const PARTS = /^([a-z][a-z\d+.-]*:(?:\/\/[^/?#]*)?)([^#]*)(#?)(.*)$/is;
/** What browsers leave in an address and RFC 3986 forbids, a `%` that starts no escape included. */
const FORBIDDEN = /[ "#<>[\\\]^`{|}]|%(?![\da-f]{2})/gi;

const encode = (part: string): string => part.replace(FORBIDDEN, (character) => encodeURIComponent(character));

/** From version 17, iOS encodes an address anew if one character is forbidden, which turns its `%20` into `%2520`. */
export function nativeAddress(address: string): string {
  return address.replace(PARTS, (_, start, path, hash, fragment) => start + encode(path) + hash + encode(fragment));
}
