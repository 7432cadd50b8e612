import type {Day} from '../days';
import {documentStatus} from '../documents/status';
import type {Contract} from '../records/contract';
import {CATEGORIES, type Category, type Document} from '../records/document';
import type {Profile} from '../records/profile';

type SendChoices = Pick<Profile, 'sendCategories' | 'sendTicks'>;

/** An agency wants what is valid and the user's own. */
const isUsuallySent = (
  {archived, belongsTo, expiryDate}: Document,
  today: Day,
): boolean =>
  !archived &&
  belongsTo !== 'someoneElse' &&
  documentStatus(expiryDate, today) !== 'expired';

/** What a document's or contract's tick is until the user sets it. */
const startsTicked = (
  record: Document | Contract,
  categories: Category[],
  today: Day,
): boolean =>
  'category' in record &&
  categories.includes(record.category) &&
  isUsuallySent(record, today);

export const isTicked = (
  record: Document | Contract,
  {sendCategories, sendTicks}: SendChoices,
  today: Day,
): boolean =>
  sendTicks[record.id] ?? startsTicked(record, sendCategories, today);

/** Only a tick that differs from the usual is kept, so a document still drops out when it expires. */
export const withTicks = (
  records: (Document | Contract)[],
  ticked: boolean,
  {sendCategories, sendTicks}: SendChoices,
  today: Day,
): Profile['sendTicks'] => {
  const ticks = {...sendTicks};
  for (const record of records) {
    if (ticked === startsTicked(record, sendCategories, today)) {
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
  choices: SendChoices,
  today: Day,
): SendChoices => {
  const sendCategories = CATEGORIES.filter(each =>
    each === category ? ticked : choices.sendCategories.includes(each),
  );
  const usual = records.filter(record =>
    startsTicked(record, sendCategories, today),
  );
  return {
    sendCategories,
    sendTicks: withTicks(
      usual.length > 0 ? usual : records,
      ticked,
      {sendCategories, sendTicks: choices.sendTicks},
      today,
    ),
  };
};
