// react-native-fs passes file contents to native code as Base64. Its own `utf8` mode converts in
// JavaScript and blocks for seconds on a ten-year backup, whereas these built-ins are native in Hermes.

declare function btoa(byteString: string): string;
declare function atob(base64: string): string;

/** Returns the UTF-8 bytes of `text` as Base64. Throws a `URIError` on a lone surrogate. */
export function encodeBase64(text: string): string {
  return btoa(unescape(encodeURIComponent(text)));
}

/** Throws a `URIError` when the bytes of `base64` are not UTF-8. */
export function decodeBase64(base64: string): string {
  return decodeURIComponent(escape(atob(base64)));
}
