import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  title: {id: 'pro.title', defaultMessage: 'Dittybox Pro'},
  heading: {id: 'pro.heading', defaultMessage: 'Room for a whole career'},
  freeTier: {
    id: 'pro.freeTier',
    defaultMessage:
      'The free version holds {documents} documents and {contracts} contracts.',
  },
  unlimited: {
    id: 'pro.unlimited',
    defaultMessage: 'Unlimited documents and contracts',
  },
  reminders: {
    id: 'pro.reminders',
    defaultMessage: 'As many reminders as you need',
  },
  share: {
    id: 'pro.share',
    defaultMessage: 'Send your CV and all your copies in one go',
  },
  trialEnds: {id: 'pro.trialEnds', defaultMessage: 'It ends on {date}.'},
  sync: {
    id: 'pro.sync',
    defaultMessage: 'Sync iPhone and iPad through your iCloud',
  },
  contacting: {id: 'pro.contacting', defaultMessage: 'Asking the store…'},
  perDay: {
    id: 'pro.perDay',
    defaultMessage:
      '{count, plural, one {{price} a day} other {{price} every # days}}',
  },
  perWeek: {
    id: 'pro.perWeek',
    defaultMessage:
      '{count, plural, one {{price} a week} other {{price} every # weeks}}',
  },
  perMonth: {
    id: 'pro.perMonth',
    defaultMessage:
      '{count, plural, one {{price} a month} other {{price} every # months}}',
  },
  perYear: {
    id: 'pro.perYear',
    defaultMessage:
      '{count, plural, one {{price} a year} other {{price} every # years}}',
  },
  trialThen: {
    id: 'pro.trialThen',
    defaultMessage:
      '{days, plural, one {# day free} other {# days free}}, then {price}',
  },
  startTrial: {id: 'pro.startTrial', defaultMessage: 'Start free trial'},
  subscribe: {id: 'pro.subscribe', defaultMessage: 'Subscribe'},
  restore: {id: 'pro.restore', defaultMessage: 'Restore purchases'},
  manage: {id: 'pro.manage', defaultMessage: 'Manage subscription'},
  unreachableTitle: {
    id: 'pro.unreachableTitle',
    defaultMessage: 'The store could not be reached',
  },
  unreachable: {
    id: 'pro.unreachable',
    defaultMessage: 'Check your connection and your store account, then retry.',
  },
  pending: {
    id: 'pro.pending',
    defaultMessage:
      'Your purchase is pending. Pro starts as soon as the store confirms the payment.',
  },
  nothingToRestore: {
    id: 'pro.nothingToRestore',
    defaultMessage: 'This store account has no running Pro subscription.',
  },
  lapsed: {
    id: 'pro.lapsed',
    defaultMessage:
      'Pro has ended. Everything you entered stays readable and editable, and all your reminders still come.',
  },
  renewal: {
    id: 'pro.renewal',
    defaultMessage:
      'Payment is charged to your store account, after the free trial if there is one. The subscription renews automatically at the price shown, unless you cancel it in your store account at least 24 hours before the trial or the period ends.',
  },
  privacyNote: {
    id: 'pro.privacyNote',
    defaultMessage:
      'The store handles the payment. We receive none of your personal data.',
  },
  terms: {id: 'pro.terms', defaultMessage: 'Terms of use'},
});

export const reasons = defineMessages({
  documents: {
    id: 'proReason.documents',
    defaultMessage:
      'The free version holds {documents} documents. With Pro you can add more.',
  },
  contracts: {
    id: 'proReason.contracts',
    defaultMessage:
      'The free version holds {contracts} contracts. With Pro you can add more.',
  },
  rulesOfDocument: {
    id: 'proReason.rulesOfDocument',
    defaultMessage:
      'In the free version you can add a reminder only to a document that has none.',
  },
  defaultRules: {
    id: 'proReason.defaultRules',
    defaultMessage:
      'The free version has up to {defaultRules} default reminders.',
  },
  report: {
    id: 'proReason.report',
    defaultMessage:
      'The free version previews your CV. With Pro you can share it.',
  },
  send: {
    id: 'proReason.send',
    defaultMessage:
      'The free version shares one document at a time. With Pro you can send several, and the CV.',
  },
  sync: {
    id: 'proReason.sync',
    defaultMessage: 'Sync with iCloud is part of Pro.',
  },
});
