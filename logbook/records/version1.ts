import * as v from 'valibot';
import {contentOf} from './content';
import {REPORT_SECTIONS} from './preferences';
import {blankProfile, PROFILE_FIELDS} from './profile';

const strings = v.optional(v.array(v.string()));

/** Only what the step reads. The rest passes through, for today's schema to check. */
const oldProfileSchema = v.looseObject({
  report: v.fallback(
    v.object({
      language: v.optional(v.string()),
      sections: strings,
      scanCategories: strings,
    }),
    {},
  ),
  onboardedAt: v.optional(v.string()),
  updatedAt: v.string(),
});

const pngSchema = v.object({filePath: v.pipe(v.string(), v.endsWith('.png'))});

const ONBOARDING_FIELDS = ['fullName', 'nationality', 'rank'];

const upgradeProfile = ({
  report,
  onboardedAt,
  ...old
}: v.InferOutput<typeof oldProfileSchema>): object => {
  const {language, sections, scanCategories} = report;
  const profile: Record<string, unknown> = {
    ...old,
    reportLanguage: language,
    reportSections:
      sections &&
      REPORT_SECTIONS.filter(
        section => section === 'personal' || sections.includes(section),
      ),
    sendCategories: scanCategories,
  };
  // `onboardedAt` was present until the Profile screen had been saved.
  const wasEdited = (field: string): boolean =>
    !onboardedAt ||
    (onboardedAt !== old.updatedAt && !ONBOARDING_FIELDS.includes(field));
  const defaults = blankProfile();
  const edited = PROFILE_FIELDS.filter(
    field =>
      wasEdited(field) &&
      profile[field] !== undefined &&
      contentOf(profile[field]) !== contentOf(defaults[field]),
  );
  return {
    ...profile,
    changedAt: Object.fromEntries(edited.map(field => [field, old.updatedAt])),
    createdAt: onboardedAt ?? old.updatedAt,
  };
};

const upgradeScan = (scan: object): object => ({
  mime: v.is(pngSchema, scan) ? 'image/png' : 'image/jpeg',
  ...scan,
});

/** Scans became attachments that know their type, and the profile gained a time for each field. */
export const fromVersion1 = ({
  scans,
  ...logbook
}: Record<string, unknown>): Record<string, unknown> => {
  const old = v.safeParse(oldProfileSchema, logbook.profile);
  return {
    ...logbook,
    profile: old.success ? upgradeProfile(old.output) : logbook.profile,
    attachments: Array.isArray(scans) ? scans.map(upgradeScan) : scans,
  };
};
