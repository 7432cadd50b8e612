import {type Day, plusDays, plusMonths} from '../../logbook/days';
import type {Category, Document} from '../../logbook/records/document';
import {idOf, SAVED_AT} from './stamp';

/** With 0 months it never expires, and `days` is then its age, not the days left. */
export type Paper = [
  category: Category,
  title: string,
  number: string,
  issuer: string,
  validMonths: number,
  days: number,
  notes?: string,
];

export const sampleDocument = (
  [category, title, number, issuer, validMonths, days, notes = '']: Paper,
  index: number,
  holderName: string,
  today: Day,
): Document => {
  const expiryDate = validMonths ? plusDays(today, days) : undefined;
  const issueDate = expiryDate
    ? plusMonths(expiryDate, -validMonths)
    : plusDays(today, -days);
  return {
    id: idOf(`document ${index}`),
    category,
    title,
    number: number.replace('YYYY', issueDate.slice(0, 4)),
    holderName,
    issuer,
    issueDate,
    expiryDate,
    notes,
    archived: false,
    deleted: false,
    createdAt: SAVED_AT,
    updatedAt: SAVED_AT,
  };
};
