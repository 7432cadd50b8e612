import * as v from 'valibot';
import {byKind, type Logbook, mapRecords, storedRecordSchemas} from './logbook';
import {blankProfile, type Profile, profileSchema} from './profile';
import type {UncheckedLogbook} from './upgrade';

export interface ReadablePart {
  logbook: Logbook;
  /** How many records of each kind, and how many of the profile's fields, are damaged. */
  leftOut: Record<keyof Logbook, number>;
}

const readableProfile = (
  unchecked: unknown,
): {profile: Profile; leftOut: number} => {
  const fields: Record<string, unknown> = {
    ...blankProfile(),
    ...Object(unchecked),
  };
  const {issues = []} = v.safeParse(profileSchema, fields);
  const damaged = new Set(issues.map(({path}) => path?.[0].key));
  const readable = Object.entries(fields).filter(
    ([name]) => !damaged.has(name),
  );
  return {
    profile: v.parse(profileSchema, {
      ...blankProfile(),
      ...Object.fromEntries(readable),
    }),
    leftOut: damaged.size,
  };
};

/** All that passes the schema, so that one bad record does not cost the others. */
export const readablePart = (unchecked: UncheckedLogbook): ReadablePart => {
  const results = byKind(kind =>
    [unchecked[kind] ?? []]
      .flat()
      .map(record => v.safeParse(storedRecordSchemas[kind], record)),
  );
  const {profile, leftOut} = readableProfile(unchecked.profile);
  return {
    logbook: {
      profile,
      ...mapRecords(kind =>
        results[kind].flatMap(result =>
          result.success ? [result.output] : [],
        ),
      ),
    },
    leftOut: {
      profile: leftOut,
      ...byKind(kind => results[kind].filter(({success}) => !success).length),
    },
  };
};
