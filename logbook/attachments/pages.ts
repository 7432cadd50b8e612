import type {AttachmentFile} from './edits';

/** An image is one page, and a PDF has several, counted from 0. */
export interface Page<File extends AttachmentFile = AttachmentFile> {
  file: File;
  index: number;
}

export const pagesOf = <File extends AttachmentFile>(
  file: File,
): Page<File>[] =>
  Array.from({length: file.pageCount ?? 1}, (_, index) => ({file, index}));
