const SCHEME = 'file://';

export const toFileUri = (path: string): string =>
  SCHEME + path.split('/').map(encodeURIComponent).join('/');

/** For libraries that put the scheme before a path without encoding it. */
export const withoutScheme = (address: string): string =>
  address.startsWith(SCHEME) ? address.slice(SCHEME.length) : address;

export const fromFileUri = (uri: string): string =>
  decodeURIComponent(withoutScheme(uri));

export const fileNameOf = (path: string): string =>
  path.slice(path.lastIndexOf('/') + 1);
