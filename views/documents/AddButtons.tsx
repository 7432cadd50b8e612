import {memo} from 'react';
import {Button} from '../../components/Button';
import {FreeLimitNote} from '../../components/FreeLimitNote';
import {SyncPending} from '../../components/SyncPending';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useWithinLimit} from '../../helpers/usePro';
import type {Route} from '../../services/navigator';
import {selectDocumentCount} from '../../store/logbook';
import {messages} from './messages';

export const AddButtons = memo(() => {
  const {t} = useLocale();
  const navigation = useNavigation();
  const count = useSelect(selectDocumentCount);
  const withinLimit = useWithinLimit('documents', count);
  const open = (route: Route): unknown =>
    withinLimit(() => navigation.present(route));
  return (
    <>
      <SyncPending />
      <FreeLimitNote what="documents" count={count} />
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
});
