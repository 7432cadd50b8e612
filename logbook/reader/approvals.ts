import {phraseFinder} from './phrases';
import {APPROVAL_PHRASES, APPROVED_BY} from './vocabulary/dateLabels';
import {keyWordsOf} from './words';

// "…an accredited centre. This certificate is valid until"
const OWN_DOCUMENT = /this (?:certificate|document|endorsement)/i;
// "…approved by the Agency. Valid until"
const NEW_SENTENCE = /\. [A-Z][a-z]/;

const findApproval = phraseFinder({
  approval: APPROVAL_PHRASES,
  approvedBy: APPROVED_BY,
});

/** Whether the text ends on the approval of a training centre or doctor, not on its own document. */
export const isAboutApproval = (text: string): boolean =>
  findApproval(keyWordsOf(text)).some(({kind, end}) => {
    const after = text.slice(end);
    return kind === 'approval'
      ? !OWN_DOCUMENT.test(after)
      : !OWN_DOCUMENT.test(text) && !NEW_SENTENCE.test(after);
  });
