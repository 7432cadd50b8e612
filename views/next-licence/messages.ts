import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  change: {id: 'nextLicence.change', defaultMessage: 'Change'},
  decides: {
    id: 'nextLicence.decides',
    defaultMessage: 'Your administration decides which service counts.',
  },
  eitherRoute: {
    id: 'nextLicence.eitherRoute',
    defaultMessage: 'Either route is enough.',
  },
  workshop: {
    id: 'nextLicence.workshop',
    defaultMessage: 'Workshop time counts too, and is not included here.',
  },
  onceQualified: {
    id: 'nextLicence.onceQualified',
    defaultMessage:
      'Only service since you qualified as a watch rating counts. Set that day under Change.',
  },
  since: {id: 'nextLicence.since', defaultMessage: 'Counted from {date}.'},
  ofWhich: {
    id: 'nextLicence.ofWhich',
    defaultMessage: '{all}, of which {part}',
  },
  leastTonnage: {
    id: 'nextLicence.leastTonnage',
    defaultMessage: '{service} at {size, number} GT or more',
  },
  leastPower: {
    id: 'nextLicence.leastPower',
    defaultMessage: '{service} at {size, number} kW or more',
  },
  counted: {
    id: 'nextLicence.counted',
    defaultMessage: 'Counted ({count, number})',
  },
  notCounted: {
    id: 'nextLicence.notCounted',
    defaultMessage: 'Not counted ({count, number})',
  },
  noTonnage: {
    id: 'nextLicence.noTonnage',
    defaultMessage: 'No tonnage is stated',
  },
  noPower: {
    id: 'nextLicence.noPower',
    defaultMessage: 'No engine power is stated',
  },
  tonnageTooSmall: {
    id: 'nextLicence.tonnageTooSmall',
    defaultMessage: 'The tonnage is too small',
  },
  powerTooSmall: {
    id: 'nextLicence.powerTooSmall',
    defaultMessage: 'The engine power is too small',
  },
  otherRank: {
    id: 'nextLicence.otherRank',
    defaultMessage: 'This rank does not count toward the nearest route',
  },
  tooEarly: {
    id: 'nextLicence.tooEarly',
    defaultMessage: 'Before the day from which service counts',
  },
  noEvidence: {
    id: 'nextLicence.noEvidence',
    defaultMessage: 'No evidence is attached',
  },
  noGoalTitle: {
    id: 'nextLicence.noGoalTitle',
    defaultMessage: 'No next step is known for your rank',
  },
  noGoal: {
    id: 'nextLicence.noGoal',
    defaultMessage: 'Choose a licence under Change.',
  },
});

export const deckService = defineMessages({
  any: {id: 'deckService.any', defaultMessage: '{length} on deck'},
  cadet: {id: 'deckService.cadet', defaultMessage: '{length} as a deck cadet'},
  officer: {
    id: 'deckService.officer',
    defaultMessage: '{length} as a deck officer',
  },
  senior: {id: 'deckService.senior', defaultMessage: '{length} as chief mate'},
});

export const engineService = defineMessages({
  any: {id: 'engineService.any', defaultMessage: '{length} in the engine room'},
  cadet: {
    id: 'engineService.cadet',
    defaultMessage: '{length} as an engine cadet',
  },
  officer: {
    id: 'engineService.officer',
    defaultMessage: '{length} as an engineer officer',
  },
  senior: {
    id: 'engineService.senior',
    defaultMessage: '{length} as second engineer',
  },
});
