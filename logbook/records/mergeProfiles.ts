import {compareText} from '../text';
import {contentOf} from './content';
import {
  isBlank,
  type Profile,
  PROFILE_FIELDS,
  type ProfileField,
} from './profile';

/** Positive when `ours` has the value that should stand. */
const compareField = (
  field: ProfileField,
  ours: Profile,
  theirs: Profile,
): number => {
  const ourTime = ours.changedAt[field] ?? '';
  const theirTime = theirs.changedAt[field] ?? '';
  const byContent = compareText(
    contentOf(ours[field]),
    contentOf(theirs[field]),
  );
  if (ourTime || theirTime) {
    return compareText(ourTime, theirTime) || byContent;
  }
  const byFilled =
    Number(Boolean(ours[field])) - Number(Boolean(theirs[field]));
  return byFilled || compareText(theirs.createdAt, ours.createdAt) || byContent;
};

/**
 * Each device makes a profile for itself, so newer-wins applies to each field.
 * Gives back `ours` itself when nothing in `theirs` is new.
 */
export const mergeProfiles = (ours: Profile, theirs: Profile): Profile => {
  if (isBlank(theirs)) {
    return ours;
  }
  if (isBlank(ours)) {
    return theirs;
  }
  const isOursOlder =
    (compareText(ours.createdAt, theirs.createdAt) ||
      compareText(ours.id, theirs.id)) <= 0;
  const merged: Profile = {
    ...(isOursOlder ? ours : theirs),
    changedAt: {},
    updatedAt:
      ours.updatedAt > theirs.updatedAt ? ours.updatedAt : theirs.updatedAt,
  };
  for (const field of PROFILE_FIELDS) {
    const winner = compareField(field, ours, theirs) >= 0 ? ours : theirs;
    Object.assign(merged, {[field]: winner[field]});
    if (winner.changedAt[field]) {
      merged.changedAt[field] = winner.changedAt[field];
    }
  }
  return contentOf(merged) === contentOf(ours) ? ours : merged;
};
