import * as v from 'valibot';
import {CATEGORIES} from './document';
import {day} from './fields';
import {daysBeforeSchema} from './reminderRule';

export const LANGUAGES = ['en', 'pl', 'de', 'nl', 'fr', 'es', 'ru'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The days on which a tax year can start, as `MM-dd`. */
export const YEAR_STARTS = ['01-01', '04-01', '04-06', '07-01'] as const;
export type YearStart = (typeof YEAR_STARTS)[number];

export const COUNTING_METHODS = ['calendar', 'thirtyDay'] as const;
export type CountingMethod = (typeof COUNTING_METHODS)[number];

export const REPORT_SECTIONS = [
  'documents',
  'summary',
  'seaService',
  'timeline',
  'personal',
  'earnings',
] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

export const LICENCES = [
  'deckOfficer',
  'chiefMate',
  'master',
  'engineerOfficer',
  'secondEngineer',
  'chiefEngineer',
  'deckRating',
  'engineRating',
  'ableDeck',
  'ableEngine',
] as const;
export type Licence = (typeof LICENCES)[number];

const SEND_SIZES = ['email', 'slowLink'] as const;
export type SendSize = (typeof SEND_SIZES)[number];

const DEFAULT_REMINDER_DAYS = [90, 30, 7];

const goalSchema = v.object({
  licence: v.picklist(LICENCES),
  /** Service before this day does not count. */
  since: v.optional(day),
  /** In place of the usual months of each requirement, in their order. */
  months: v.optional(v.array(v.pipe(v.number(), v.integer(), v.minValue(1)))),
  /** In place of the usual least gross tonnage (deck) or kW (engine). */
  leastSize: v.optional(v.pipe(v.number(), v.minValue(0))),
});

export type Goal = v.InferOutput<typeof goalSchema>;

export const preferenceFields = {
  language: v.picklist(LANGUAGES),
  defaultReminderDays: v.optional(
    v.array(daysBeforeSchema),
    DEFAULT_REMINDER_DAYS,
  ),
  yearStart: v.optional(v.picklist(YEAR_STARTS), '01-01'),
  countingMethod: v.optional(v.picklist(COUNTING_METHODS), 'calendar'),
  /** Absent, the goal is the next step for the user's rank. */
  goal: v.optional(goalSchema),
  reportLanguage: v.optional(v.picklist(LANGUAGES), 'en'),
  reportSections: v.optional(
    v.array(v.picklist(REPORT_SECTIONS)),
    REPORT_SECTIONS.filter(section => section !== 'earnings'),
  ),
  /** Consecutive contracts in one rank on one ship print as one row. */
  reportJoinsHitches: v.optional(v.boolean(), false),
  /** The categories whose documents start ticked in "Send documents". */
  sendCategories: v.optional(v.array(v.picklist(CATEGORIES)), [...CATEGORIES]),
  /** The ticks that the user set one by one, by document or contract id. */
  sendTicks: v.optional(v.record(v.string(), v.boolean()), {}),
  sendWithCv: v.optional(v.boolean(), true),
  sendCombined: v.optional(v.boolean(), false),
  sendSize: v.optional(v.picklist(SEND_SIZES), 'email'),
};
