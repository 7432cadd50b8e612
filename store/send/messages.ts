import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  cv: {id: 'copies.cv', defaultMessage: 'CV'},
  documents: {id: 'copies.documents', defaultMessage: 'Documents'},
  cvAndDocuments: {
    id: 'copies.cvAndDocuments',
    defaultMessage: 'CV and documents',
  },
  incomplete: {
    id: 'copies.incomplete',
    defaultMessage:
      'A file of this document is missing on this device, or damaged. You can still open and share the others one by one.',
  },
});
