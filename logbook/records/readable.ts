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
  const withoutDamaged = (byField: object): object =>
    Object.fromEntries(
      Object.entries(byField).filter(([name]) => !damaged.has(name)),
    );
  const profile = v.parse(profileSchema, {
    ...blankProfile(),
    ...withoutDamaged(fields),
  });
  return {
    // With the damaged value's time, its default could beat the other device's good copy.
    profile: {...profile, changedAt: withoutDamaged(profile.changedAt)},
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
