import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  overdue: {
    id: 'contract.overdue',
    defaultMessage:
      '{vessel} was planned to end on {date}. Have you signed off?',
  },
  stillOpen: {
    id: 'contract.stillOpen',
    defaultMessage:
      '{vessel} has no sign-off date, so its days go on counting. Have you signed off?',
  },
  enterSignOff: {
    id: 'contract.enterSignOff',
    defaultMessage: 'Enter the sign-off date',
  },
  signOffTitle: {
    id: 'contract.signOffTitle',
    defaultMessage: 'Have you signed off?',
  },
  signOffMessage: {
    id: 'contract.signOffMessage',
    defaultMessage:
      'A contract that should have ended has no sign-off date. Its sea time and wages are counted up to today.',
  },
  stillOnBoard: {
    id: 'contract.stillOnBoard',
    defaultMessage: 'I am still on board',
  },
  met: {id: 'contract.met', defaultMessage: 'Met'},
  toGo: {id: 'contract.toGo', defaultMessage: '{length} to go'},
  served: {id: 'contract.served', defaultMessage: 'Served: {length}'},
  reachedOn: {
    id: 'contract.reachedOn',
    defaultMessage: 'Your current and planned contracts reach it on {date}.',
  },
  notReached: {
    id: 'contract.notReached',
    defaultMessage: 'Your current and planned contracts do not reach it yet.',
  },
  nextLicence: {id: 'contract.nextLicence', defaultMessage: 'Next licence'},
  unknownRank: {
    id: 'contract.unknownRank',
    defaultMessage: 'The rank is not recognised. Tap to correct it.',
  },
  unknownType: {
    id: 'contract.unknownType',
    defaultMessage:
      'The vessel type is not recognised, so it is not counted as a tanker. Tap to correct it.',
  },
});

export const licenceNames = defineMessages({
  deckOfficer: {
    id: 'licence.deckOfficer',
    defaultMessage: 'Officer of the watch',
  },
  chiefMate: {id: 'licence.chiefMate', defaultMessage: 'Chief mate'},
  master: {id: 'licence.master', defaultMessage: 'Master'},
  engineerOfficer: {
    id: 'licence.engineerOfficer',
    defaultMessage: 'Engineer officer of the watch',
  },
  secondEngineer: {
    id: 'licence.secondEngineer',
    defaultMessage: 'Second engineer',
  },
  chiefEngineer: {
    id: 'licence.chiefEngineer',
    defaultMessage: 'Chief engineer',
  },
  deckRating: {
    id: 'licence.deckRating',
    defaultMessage: 'Navigational watch rating',
  },
  engineRating: {
    id: 'licence.engineRating',
    defaultMessage: 'Engine-room watch rating',
  },
  ableDeck: {id: 'licence.ableDeck', defaultMessage: 'Able seafarer deck'},
  ableEngine: {
    id: 'licence.ableEngine',
    defaultMessage: 'Able seafarer engine',
  },
});
