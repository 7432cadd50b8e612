type Part = string | false | undefined;

/** The parts that are there, with a dot between them. */
export const dotted = (...parts: Part[]): string =>
  parts.filter(Boolean).join(' · ');

/** The parts that are there, as one sentence for a screen reader. */
export const spoken = (...parts: Part[]): string =>
  parts.filter(Boolean).join(', ');
