import type {FC} from 'react';
import {Button} from '../../components/Button';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useWithinLimit} from '../../helpers/usePro';
import type {Document} from '../../logbook/records/document';
import {refuseSecondRenewal, setArchived} from '../../store/documents';
import {selectDocumentCount} from '../../store/logbook';
import {messages} from './messages';

export const MainAction: FC<{document: Document; wasJustScanned?: boolean}> = ({
  document: {id, archived},
  wasJustScanned,
}) => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const withinLimit = useWithinLimit(
    'documents',
    useSelect(selectDocumentCount),
  );

  // A renewal takes the old document's place, but bringing one back is adding.
  const renew = (): Promise<void> => {
    dispatch(refuseSecondRenewal(id));
    return navigation.present({
      screen: 'DocumentForm',
      renewedId: id,
      onAdded: documentId =>
        navigation.replace({screen: 'DocumentDetail', documentId}),
    });
  };
  const bringBack = (): unknown =>
    withinLimit(() => dispatch(setArchived(id, false)));
  const scanNext = (): unknown =>
    withinLimit(() => navigation.present({screen: 'Scan'}));

  if (archived) {
    return (
      <Button
        grow
        icon="rollback"
        label={t(messages.bringBack)}
        onPress={bringBack}
      />
    );
  }
  return (
    <>
      <Button
        grow
        variant={wasJustScanned ? 'secondary' : 'primary'}
        icon="sync"
        label={t(messages.renew)}
        onPress={renew}
      />
      {wasJustScanned && (
        <Button
          grow
          icon="scan"
          label={t(messages.scanNext)}
          onPress={scanNext}
        />
      )}
    </>
  );
};
