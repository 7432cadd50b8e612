import type {Scanned, SuggestedField} from '../../logbook/import/scanned';

/** The fields for which none of the accepted pages gave a value. */
export const stillOpen = (
  fields: SuggestedField[],
  accepted: Scanned[],
): SuggestedField[] =>
  fields.filter(
    field =>
      !accepted.some(
        ({suggested, corrected}) => suggested[field] ?? corrected?.[field],
      ),
  );
