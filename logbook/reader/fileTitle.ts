import {type Category, MAX_TITLE_LENGTH} from '../records/document';
import {tidy} from '../text';

export const titleFromFileName = (
  fileName: string,
): {title?: string; category?: Category} => {
  const name = tidy(fileName.replace(/\.\w{3,4}$/, '').replace(/_/g, ' '));
  return /^(?:img|scan) ?\d|^[\da-f-]*$/i.test(name)
    ? {}
    : {title: name.slice(0, MAX_TITLE_LENGTH)};
};
