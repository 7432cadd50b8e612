import type {FC} from 'react';
import {Button} from '../../components/Button';
import {SyncPending} from '../../components/SyncPending';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useWithinLimit} from '../../helpers/useWithinLimit';
import type {Route} from '../../services/navigator';
import {selectCurrentDocuments} from '../../store/logbook';
import {messages} from './messages';

export const AddButtons: FC = () => {
  const {t} = useLocale();
  const navigation = useNavigation();
  const withinLimit = useWithinLimit(
    'documents',
    useSelect(selectCurrentDocuments).length,
  );
  const open = (route: Route): unknown =>
    withinLimit(() => navigation.present(route));
  return (
    <>
      <SyncPending />
      <Button
        grow
        icon="scan"
        label={t(messages.scan)}
        onPress={() => open({screen: 'Scan'})}
      />
      <Button
        grow
        icon="plus"
        variant="secondary"
        label={t(messages.add)}
        onPress={() => open({screen: 'DocumentForm'})}
      />
    </>
  );
};
