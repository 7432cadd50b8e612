import * as v from 'valibot';
import {CATEGORIES} from './document';
import {day, id, instant, text} from './fields';
import {daysBeforeSchema} from './reminderRule';

export const LANGUAGES = ['en', 'pl', 'de', 'nl', 'fr', 'es', 'ru'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The days on which a tax year can start, as `MM-dd`. */
export const YEAR_STARTS = ['01-01', '04-01', '04-06', '07-01'] as const;
export type YearStart = (typeof YEAR_STARTS)[number];

export const COUNTING_METHODS = ['calendar', 'thirtyDay'] as const;
export type CountingMethod = (typeof COUNTING_METHODS)[number];

export const REPORT_SECTIONS = [
  'summary',
  'documents',
  'timeline',
  'seaService',
  'earnings',
  'scans',
] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

const DEFAULT_REMINDER_DAYS = [90, 30, 7];
const NEVER = '1970-01-01T00:00:00.000Z';

const reportChoicesSchema = v.object({
  language: v.optional(v.picklist(LANGUAGES), 'en'),
  sections: v.optional(v.array(v.picklist(REPORT_SECTIONS)), [
    'summary',
    'documents',
    'timeline',
    'seaService',
  ]),
  scanCategories: v.optional(v.array(v.picklist(CATEGORIES)), [...CATEGORIES]),
});

export type ReportChoices = v.InferOutput<typeof reportChoicesSchema>;

export const profileSchema = v.object({
  id,
  fullName: text(),
  nationality: text(),
  rank: text(),
  dateOfBirth: v.optional(day),
  email: text(),
  phone: text(),
  nearestAirport: text(),
  availableFrom: v.optional(day),
  language: v.picklist(LANGUAGES),
  defaultReminderDays: v.optional(
    v.array(daysBeforeSchema),
    DEFAULT_REMINDER_DAYS,
  ),
  yearStart: v.optional(v.picklist(YEAR_STARTS), '01-01'),
  countingMethod: v.optional(v.picklist(COUNTING_METHODS), 'calendar'),
  report: v.optional(reportChoicesSchema, {}),
  /** Present until the user has edited the details that onboarding asked for. */
  onboardedAt: v.optional(instant),
  updatedAt: instant,
});

export type Profile = v.InferOutput<typeof profileSchema>;

export const blankProfile = (): Profile =>
  v.parse(profileSchema, {id: 'blank', language: 'en', updatedAt: NEVER});

export const isBlank = (profile: Profile): boolean =>
  profile.updatedAt === NEVER;
