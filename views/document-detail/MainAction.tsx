import type {FC} from 'react';
import {Button} from '../../components/Button';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useWithinLimit} from '../../helpers/useWithinLimit';
import type {Document} from '../../logbook/records/document';
import {setArchived} from '../../store/documents';
import {selectCurrentDocuments} from '../../store/logbook';
import {messages} from './messages';

export const MainAction: FC<{document: Document}> = ({
  document: {id, archived},
}) => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const withinLimit = useWithinLimit(
    'documents',
    useSelect(selectCurrentDocuments).length,
  );

  // A renewal takes the old document's place, but bringing one back is adding.
  const renew = (): Promise<void> =>
    navigation.present({screen: 'DocumentForm', renewedId: id});
  const bringBack = (): unknown =>
    withinLimit(() => dispatch(setArchived(id, false)));

  return archived ? (
    <Button
      grow
      icon="rollback"
      label={t(messages.bringBack)}
      onPress={bringBack}
    />
  ) : (
    <Button grow icon="sync" label={t(messages.renew)} onPress={renew} />
  );
};
