import type {Day} from '../days';
import {needsHolderQuestion} from '../documents/holder';
import {documentStatus} from '../documents/status';
import type {Contract} from '../records/contract';
import {CATEGORIES, type Category, type Document} from '../records/document';
import type {Profile} from '../records/profile';

type SendChoices = Pick<Profile, 'sendCategories' | 'sendTicks'>;

/** An agency wants what is valid and the user's own. A renewal stays out if its old edition did. */
const isUsuallySent = (
  document: Document,
  {fullName, sendTicks}: Profile,
  today: Day,
): boolean =>
  !document.archived &&
  document.belongsTo !== 'someoneElse' &&
  !needsHolderQuestion(document, fullName) &&
  sendTicks[document.renewedId ?? ''] !== false &&
  documentStatus(document.expiryDate, today) !== 'expired';

/** What a document's or contract's tick is until the user sets it. */
const startsTicked = (
  record: Document | Contract,
  profile: Profile,
  today: Day,
): boolean =>
  'category' in record &&
  profile.sendCategories.includes(record.category) &&
  isUsuallySent(record, profile, today);

export const isTicked = (
  record: Document | Contract,
  profile: Profile,
  today: Day,
): boolean =>
  profile.sendTicks[record.id] ?? startsTicked(record, profile, today);

/** Only a tick that differs from the usual is kept, so a document still drops out when it expires. */
export const withTicks = (
  records: (Document | Contract)[],
  ticked: boolean,
  profile: Profile,
  today: Day,
): Profile['sendTicks'] => {
  const ticks = {...profile.sendTicks};
  for (const record of records) {
    if (ticked === startsTicked(record, profile, today)) {
      delete ticks[record.id];
    } else {
      ticks[record.id] = ticked;
    }
  }
  return ticks;
};

/** A category's tick also holds for its later documents, and brings back only those that are usually sent. */
export const withGroupTicked = (
  records: (Document | Contract)[],
  category: Category | undefined,
  ticked: boolean,
  profile: Profile,
  today: Day,
): SendChoices => {
  const sendCategories = CATEGORIES.filter(each =>
    each === category ? ticked : profile.sendCategories.includes(each),
  );
  const changed = {...profile, sendCategories};
  const usual = records.filter(record => startsTicked(record, changed, today));
  return {
    sendCategories,
    sendTicks: withTicks(
      usual.length > 0 ? usual : records,
      ticked,
      changed,
      today,
    ),
  };
};
