import {type ImportItem, likelyStarts} from './items';
import {acceptedMatch, type Match} from './matches';

const WARNINGS = [
  'severalDocuments',
  'noTitle',
  'noExpiry',
  'ambiguousDate',
] as const;
export type ImportWarning = (typeof WARNINGS)[number];

/** Why an item needs a look. One that the user has looked at needs no other. */
export const warningsFor = (
  item: ImportItem,
  match: Match | undefined,
): ImportWarning[] => {
  const {reading, fields, isChecked, hasTitle} = item;
  // A file that is attached to a document brings no values of its own.
  const isNew = acceptedMatch(item, match)?.action !== 'attach';
  const applies: Record<ImportWarning, boolean> = {
    severalDocuments: likelyStarts(item).length > 0,
    noTitle: isNew && !hasTitle,
    noExpiry: isNew && !fields.expiryDate,
    ambiguousDate:
      isNew &&
      Boolean(reading.ambiguous.issueDate ?? reading.ambiguous.expiryDate),
  };
  return isChecked ? [] : WARNINGS.filter(warning => applies[warning]);
};
