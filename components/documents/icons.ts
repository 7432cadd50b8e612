import type {Category} from '../../logbook/records/document';
import type {IconName} from '../Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  stcw: 'safety-certificate',
  medical: 'medicine-box',
  passport: 'global',
  visa: 'audit',
  seamansBook: 'book',
  other: 'file-text',
};
