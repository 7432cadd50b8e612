/** Matches a spoken label whose first comma-separated parts are this text. */
export const startingWith = (label: string): RegExp =>
  new RegExp(`^${label.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}(,|$)`);
