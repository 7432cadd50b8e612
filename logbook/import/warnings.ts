import {type ImportItem, likelyStarts} from './items';
import {acceptedMatch, type Match} from './matches';

const WARNINGS = [
  'severalDocuments',
  'noTitle',
  'noExpiry',
  'ambiguousDate',
] as const;
export type ImportWarning = (typeof WARNINGS)[number];

/** Why an item needs a look. Values that the user has looked at need no other. */
export const warningsFor = (
  item: ImportItem,
  match: Match | undefined,
): ImportWarning[] => {
  const {reading, fields, isChecked, hasTitle} = item;
  const accepted = acceptedMatch(item, match);
  const attachedTo =
    accepted?.action === 'attach' ? accepted.document : undefined;
  const isNew = !isChecked && !attachedTo;
  const givesDates = !isChecked && !attachedTo?.expiryDate;
  const applies: Record<ImportWarning, boolean> = {
    severalDocuments: likelyStarts(item).length > 0,
    noTitle: isNew && !hasTitle,
    noExpiry: isNew && !fields.expiryDate,
    ambiguousDate:
      givesDates &&
      Boolean(reading.ambiguous.issueDate ?? reading.ambiguous.expiryDate),
  };
  return WARNINGS.filter(warning => applies[warning]);
};
