import type {Bytes} from './bytes';

export const MIMES = ['image/jpeg', 'image/png', 'application/pdf'] as const;

/** The types of file that can be attached. */
export type Mime = (typeof MIMES)[number];

export const EXTENSIONS: Record<Mime, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
};

/** A PDF's header may stand anywhere in this many first bytes. */
export const SIGNATURE_BYTES = 1024;

/** A file's type by its first bytes, whatever its name or its sender claims. */
export const mimeOfBytes = (bytes: Bytes): Mime | undefined => {
  if (bytes.startsWith('\xff\xd8\xff')) {
    return 'image/jpeg';
  }
  if (bytes.startsWith('\x89PNG')) {
    return 'image/png';
  }
  return bytes.slice(0, SIGNATURE_BYTES).includes('%PDF-')
    ? 'application/pdf'
    : undefined;
};
