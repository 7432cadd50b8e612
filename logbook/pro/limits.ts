export const FREE_LIMITS = {
  /** Archived documents are not counted. */
  documents: 10,
  contracts: 3,
  /** A new document gets every default rule all the same. */
  rulesOfDocument: 1,
  defaultRules: 3,
};

export type Limited = keyof typeof FREE_LIMITS;

/** The limits stop adding, and nothing else. */
export const fitsFreeTier = (
  what: Limited,
  present: number,
  adding: number = 1,
): boolean => adding === 0 || present + adding <= FREE_LIMITS[what];
