import {documentStatus} from './status';

it.each([
  ['yesterday', '2027-01-06', 'expired'],
  ['today', '2027-01-07', 'expiring'],
  ['in 90 days', '2027-04-07', 'expiring'],
  ['in 91 days', '2027-04-08', 'valid'],
  ['never', undefined, 'noExpiry'],
])('calls a document that expires %s (%s) %s', (_when, expiryDate, status) => {
  expect(documentStatus(expiryDate, '2027-01-07')).toBe(status);
});
