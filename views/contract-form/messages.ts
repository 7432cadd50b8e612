import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  addTitle: {id: 'contractForm.addTitle', defaultMessage: 'Add contract'},
  editTitle: {id: 'contractForm.editTitle', defaultMessage: 'Edit contract'},
  vessel: {id: 'contractForm.vessel', defaultMessage: 'Vessel'},
  vesselName: {id: 'contractForm.vesselName', defaultMessage: 'Vessel name'},
  imo: {id: 'contractForm.imo', defaultMessage: 'IMO number'},
  imoLength: {
    id: 'contractForm.imoLength',
    defaultMessage: 'An IMO number has seven digits.',
  },
  imoCheckDigit: {
    id: 'contractForm.imoCheckDigit',
    defaultMessage:
      'The check digit does not match, so there may be a typing error. You can still save it.',
  },
  flag: {id: 'contractForm.flag', defaultMessage: 'Flag'},
  vesselType: {id: 'contractForm.vesselType', defaultMessage: 'Vessel type'},
  service: {id: 'contractForm.service', defaultMessage: 'Service'},
  signOn: {id: 'contractForm.signOn', defaultMessage: 'Sign-on date'},
  signOff: {id: 'contractForm.signOff', defaultMessage: 'Sign-off date'},
  signOffHint: {
    id: 'contractForm.signOffHint',
    defaultMessage: 'Leave empty while you are on board.',
  },
  plannedEnd: {
    id: 'contractForm.plannedEnd',
    defaultMessage: 'Planned end date',
  },
  beforeSignOn: {
    id: 'contractForm.beforeSignOn',
    defaultMessage: 'This date must be on or after the sign-on date.',
  },
  overlap: {
    id: 'contractForm.overlap',
    defaultMessage:
      'These dates overlap with {vessel}. Days that they share count once.',
  },
  overdue: {
    id: 'contractForm.overdue',
    defaultMessage:
      'The planned end has passed. Have you signed off? Until you enter the date, days go on counting.',
  },
  pay: {id: 'contractForm.pay', defaultMessage: 'Pay'},
  currency: {id: 'contractForm.currency', defaultMessage: 'Currency'},
  monthlyWage: {id: 'contractForm.monthlyWage', defaultMessage: 'Monthly wage'},
  paidStatus: {id: 'contractForm.paidStatus', defaultMessage: 'Paid status'},
  amountPaid: {id: 'contractForm.amountPaid', defaultMessage: 'Amount paid'},
  moreDetails: {id: 'contractForm.moreDetails', defaultMessage: 'More details'},
  company: {id: 'contractForm.company', defaultMessage: 'Company'},
  grossTonnage: {
    id: 'contractForm.grossTonnage',
    defaultMessage: 'Gross tonnage',
  },
  deadweight: {
    id: 'contractForm.deadweight',
    defaultMessage: 'Deadweight in tonnes',
  },
  engineType: {id: 'contractForm.engineType', defaultMessage: 'Engine type'},
  enginePower: {
    id: 'contractForm.enginePower',
    defaultMessage: 'Engine power in kW',
  },
  notes: {id: 'contractForm.notes', defaultMessage: 'Notes'},
  notANumber: {
    id: 'contractForm.notANumber',
    defaultMessage: 'Enter a number, in digits only.',
  },
  ambiguous: {
    id: 'contractForm.ambiguous',
    defaultMessage:
      'This could mean thousands or decimals. For thousands, leave out the separator. For decimals, add a zero at the end.',
  },
  tooManyDecimals: {
    id: 'contractForm.tooManyDecimals',
    defaultMessage:
      '{digits, plural, =0 {Enter a whole number.} other {Use at most # decimal places.}}',
  },
  tooLarge: {
    id: 'contractForm.tooLarge',
    defaultMessage: 'This number is too large.',
  },
  deleteTitle: {
    id: 'contractForm.deleteTitle',
    defaultMessage: 'Delete this contract?',
  },
  deleteMessage: {
    id: 'contractForm.deleteMessage',
    defaultMessage:
      'Its sea days and earnings leave your totals. This cannot be undone.',
  },
});
