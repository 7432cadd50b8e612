import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  title: {id: 'report.title', defaultMessage: 'Seafarer CV'},
  preview: {id: 'report.preview', defaultMessage: 'Preview'},
  asOf: {
    id: 'report.asOf',
    defaultMessage: 'Statuses and sea time as of {date}',
  },
  contracts: {id: 'report.contracts', defaultMessage: 'Contracts'},
  vessels: {id: 'report.vessels', defaultMessage: 'Vessels'},
  seaDays: {id: 'report.seaDays', defaultMessage: 'Days at sea'},
  document: {id: 'report.document', defaultMessage: 'Document'},
  number: {id: 'report.number', defaultMessage: 'Number'},
  issued: {id: 'report.issued', defaultMessage: 'Issued'},
  expires: {id: 'report.expires', defaultMessage: 'Expires'},
  status: {id: 'report.status', defaultMessage: 'Status'},
  vessel: {id: 'report.vessel', defaultMessage: 'Vessel'},
  particulars: {id: 'report.particulars', defaultMessage: 'Particulars'},
  period: {id: 'report.period', defaultMessage: 'Sign-on and sign-off'},
  duration: {id: 'report.duration', defaultMessage: 'Duration'},
  grossTonnage: {id: 'report.grossTonnage', defaultMessage: '{value} GT'},
  deadweight: {id: 'report.deadweight', defaultMessage: '{value} DWT'},
  power: {id: 'report.power', defaultMessage: '{value} kW'},
  currency: {id: 'report.currency', defaultMessage: 'Currency'},
  page: {id: 'report.page', defaultMessage: 'Page {page} of {pages}'},
  nothingYet: {
    id: 'report.nothingYet',
    defaultMessage: 'No documents or sea service have been recorded yet.',
  },
});
