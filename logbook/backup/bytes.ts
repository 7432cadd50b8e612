/**
 * A string with one character for each byte, as `atob` gives and `btoa` takes.
 * Hermes handles these natively, where a loop over a byte array would crawl.
 */
export type Bytes = string;

export const utf8Of = (text: string): Bytes =>
  unescape(encodeURIComponent(text));

/** Throws a URIError on anything but UTF-8. */
export const textOf = (utf8: Bytes): string => decodeURIComponent(escape(utf8));
