import type {FC} from 'react';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {needsHolderQuestion} from '../../logbook/documents/holder';
import type {Document} from '../../logbook/records/document';
import {changeDocument} from '../../store/documents';
import {selectProfile} from '../../store/logbook';
import {Banner} from '../Banner';
import {messages} from './messages';

/** Asks about the first of the documents whose holder is plainly someone else. */
export const HolderQuestion: FC<{documents: Document[]}> = ({documents}) => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const ownName = useSelect(state => selectProfile(state).fullName);
  const document = documents.find(each => needsHolderQuestion(each, ownName));
  if (!document) {
    return null;
  }
  const answer = (belongsTo: Document['belongsTo']): void =>
    dispatch(changeDocument(document, {belongsTo}));
  return (
    <Banner
      kind="warning"
      title={t(messages.whoseTitle)}
      text={t(messages.whose, {
        title: document.title,
        holder: document.holderName,
      })}
      actions={[
        {label: t(messages.mine), onPress: () => answer('me')},
        {label: t(messages.someoneElses), onPress: () => answer('someoneElse')},
      ]}
    />
  );
};
