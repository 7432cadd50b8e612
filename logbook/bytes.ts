/**
 * A string with one character for each byte, as `atob` gives and `btoa` takes.
 * Hermes handles these natively, where a loop over a byte array would crawl.
 */
export type Bytes = string;

// Half of a surrogate pair would make the encoder throw.
export const utf8Of = (text: string): Bytes =>
  unescape(encodeURIComponent(text.replace(/[\ud800-\udfff]/gu, '\ufffd')));

/** Throws a URIError on anything but UTF-8. */
export const textOf = (utf8: Bytes): string => decodeURIComponent(escape(utf8));
