import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  title: {id: 'goalForm.title', defaultMessage: 'Your goal'},
  licence: {id: 'goalForm.licence', defaultMessage: 'Licence'},
  since: {id: 'goalForm.since', defaultMessage: 'Service counts from'},
  sinceHint: {
    id: 'goalForm.sinceHint',
    defaultMessage:
      'Usually the day of your present certificate. Leave empty to count all service.',
  },
  ownRules: {
    id: 'goalForm.ownRules',
    defaultMessage: 'Your administration’s figures',
  },
  ownRulesNote: {
    id: 'goalForm.ownRulesNote',
    defaultMessage:
      'Administrations differ. Leave a field empty to use the usual figure.',
  },
  months: {id: 'goalForm.months', defaultMessage: 'Months needed'},
  otherMonths: {
    id: 'goalForm.otherMonths',
    defaultMessage: 'Months by the other route',
  },
  partMonths: {
    id: 'goalForm.partMonths',
    defaultMessage: 'Of those, in the higher rank',
  },
  usually: {id: 'goalForm.usually', defaultMessage: 'Usually {requirement}.'},
  monthsRange: {
    id: 'goalForm.monthsRange',
    defaultMessage: 'Enter a whole number from 1 to {max}.',
  },
  leastTonnage: {
    id: 'goalForm.leastTonnage',
    defaultMessage: 'Least gross tonnage',
  },
  leastPower: {
    id: 'goalForm.leastPower',
    defaultMessage: 'Least engine power in kW',
  },
  followRank: {
    id: 'goalForm.followRank',
    defaultMessage: 'Follow my rank again',
  },
});
