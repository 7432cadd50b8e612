import {compareText} from '../text';

const withSortedKeys = (_key: string, value: unknown): unknown =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(
        Object.entries(value).sort(([a], [b]) => compareText(a, b)),
      )
    : value;

/** The same text for equal values, whatever the order of their keys. */
export const contentOf = (value: unknown): string =>
  JSON.stringify(value, withSortedKeys) ?? '';

/** The fields of `after` that differ from `before`. A cleared one is undefined. */
export const changedFields = <Fields extends object>(
  before: Fields,
  after: Fields,
): Partial<Fields> =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) =>
        contentOf(value) !== contentOf(before[name as keyof Fields]),
    ),
  ) as Partial<Fields>;
