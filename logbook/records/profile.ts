import * as v from 'valibot';
import {day, id, instant, text} from './fields';
import {preferenceFields} from './preferences';
import {stampAfter} from './stamps';

const NEVER = '1970-01-01T00:00:00.000Z';

const profileValuesSchema = v.object({
  fullName: text,
  nationality: text,
  rank: text,
  dateOfBirth: v.optional(day),
  email: text,
  phone: text,
  nearestAirport: text,
  availableFrom: v.optional(day),
  /** A small JPEG in base64, or empty. As a field it merges like any other. */
  photo: v.optional(v.pipe(v.string(), v.regex(/^[\w+/=]*$/)), ''),
  rankSought: text,
  placeOfBirth: text,
  address: text,
  nextOfKin: text,
  education: text,
  spokenLanguages: text,
  /** These four are text, since their units differ from country to country. */
  height: text,
  weight: text,
  coverallSize: text,
  shoeSize: text,
  ...preferenceFields,
});

/** What the user can change. */
export type ProfileValues = v.InferOutput<typeof profileValuesSchema>;
export type ProfileField = keyof ProfileValues;

export const PROFILE_FIELDS = v.keyof(profileValuesSchema).options;

export const profileSchema = v.object({
  id,
  updatedAt: instant,
  createdAt: instant,
  ...profileValuesSchema.entries,
  /** When the user last changed each field. Onboarding and defaults set no time. */
  changedAt: v.optional(v.record(v.picklist(PROFILE_FIELDS), instant), {}),
});

export type Profile = v.InferOutput<typeof profileSchema>;

export const blankProfile = (): Profile =>
  v.parse(profileSchema, {
    id: 'blank',
    language: 'en',
    createdAt: NEVER,
    updatedAt: NEVER,
  });

export const isBlank = (profile: Profile): boolean =>
  profile.id === 'blank' && profile.updatedAt === NEVER;

/** Stamps exactly the fields that `changes` names. */
export const editedProfile = (
  profile: Profile,
  changes: Partial<ProfileValues>,
  now: Date,
): Profile => {
  const updatedAt = stampAfter(profile.updatedAt, now);
  const stamps = PROFILE_FIELDS.filter(field => field in changes).map(field => [
    field,
    updatedAt,
  ]);
  return {
    ...profile,
    ...changes,
    changedAt: {...profile.changedAt, ...Object.fromEntries(stamps)},
    updatedAt,
  };
};
