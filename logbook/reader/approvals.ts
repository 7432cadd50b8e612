import {phraseFinder} from './phrases';
import {APPROVAL_PHRASES} from './vocabulary/approvals';
import {keyWordsOf} from './words';

// "This certificate is valid", "has completed" or "Issued by".
const OWN_DOCUMENT =
  /this (?:certificate|document|endorsement)|completed|certified that|^ *issued (?:by|to)/i;
// The space in "approved by the Agency. Valid until", but not in "Dr. Renner".
const BETWEEN_SENTENCES = /(?<=\S{3}\.) (?=[A-Z][a-z])/;

const findPhrases = phraseFinder(APPROVAL_PHRASES);

/** Whether the text ends on the approval of a training centre or doctor, not on its own document. */
export const isAboutApproval = (text: string): boolean => {
  const found = findPhrases(keyWordsOf(text));
  if (found.length === 0) {
    return false;
  }
  const approval = found.filter(({kind}) => kind === 'approval').at(-1);
  if (approval) {
    return !OWN_DOCUMENT.test(text.slice(approval.end));
  }
  const sentence = text.split(BETWEEN_SENTENCES).at(-1) ?? '';
  const has = (wanted: keyof typeof APPROVAL_PHRASES): boolean =>
    found.some(
      ({kind, start}) =>
        kind === wanted && start >= text.length - sentence.length,
    );
  return (
    !OWN_DOCUMENT.test(sentence) &&
    (has('approvedBy') || (has('provider') && has('permission')))
  );
};
