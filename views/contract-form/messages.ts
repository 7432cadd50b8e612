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
  payBasis: {id: 'contractForm.payBasis', defaultMessage: 'Pay is stated'},
  totalHint: {
    id: 'contractForm.totalHint',
    defaultMessage:
      'All that the whole contract pays, from your payslips: overtime, leave pay, bonuses and salary while ashore too.',
  },
  amountNeeded: {
    id: 'contractForm.amountNeeded',
    defaultMessage: 'Enter how much has been paid.',
  },
  evidence: {id: 'contractForm.evidence', defaultMessage: 'Evidence'},
  evidenceNote: {
    id: 'contractForm.evidenceNote',
    defaultMessage:
      'The discharge page, a testimonial, the agreement or payslips.',
  },
  repeat: {id: 'contractForm.repeat', defaultMessage: 'Repeat this contract'},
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
  deleteTitle: {
    id: 'contractForm.deleteTitle',
    defaultMessage: 'Delete this contract?',
  },
  deleteMessage: {
    id: 'contractForm.deleteMessage',
    defaultMessage:
      'Its sea days and earnings leave your totals, and its evidence goes with it. This cannot be undone.',
  },
});

export const basisNames = defineMessages({
  monthlyWage: {id: 'payBasis.monthlyWage', defaultMessage: 'By the month'},
  dayRate: {id: 'payBasis.dayRate', defaultMessage: 'By the day'},
  totalPay: {id: 'payBasis.totalPay', defaultMessage: 'In total'},
});

export const payNames = defineMessages({
  monthlyWage: {id: 'pay.monthlyWage', defaultMessage: 'Monthly wage'},
  dayRate: {id: 'pay.dayRate', defaultMessage: 'Day rate'},
  totalPay: {id: 'pay.totalPay', defaultMessage: 'Actual total'},
});
