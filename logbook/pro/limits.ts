export const FREE_LIMITS = {
  /** Archived documents are not counted. */
  documents: 10,
  contracts: 3,
  /** A new document gets every default rule all the same. */
  rulesOfDocument: 1,
  defaultRules: 3,
};

export type Limited = keyof typeof FREE_LIMITS;

/** The limits stop adding by hand, and nothing else. */
export const mayAdd = (
  what: Limited,
  present: number,
  isPro: boolean,
): boolean => isPro || present < FREE_LIMITS[what];
