import type {FC} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {common} from '../../components/messages';
import {ScrollScreen} from '../../components/Screen';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useTopBar} from '../../helpers/useTopBar';
import {selectDocuments} from '../../store/logbook';
import {AddButtons} from './AddButtons';
import {DocumentList} from './DocumentList';
import {DocumentsNotice} from './DocumentsNotice';
import {messages} from './messages';

const NoDocuments: FC = () => {
  const {t} = useLocale();
  const navigation = useNavigation();
  return (
    <ScrollScreen>
      <DocumentsNotice />
      <EmptyState
        icon="idcard"
        title={t(messages.emptyTitle)}
        text={t(messages.empty)}>
        <AddButtons />
        <Button
          variant="plain"
          icon="folder-open"
          label={t(messages.importFolder)}
          onPress={() => navigation.present({screen: 'ImportDocuments'})}
        />
      </EmptyState>
    </ScrollScreen>
  );
};

export const Documents: FC = () => {
  const {t} = useLocale();
  const navigation = useNavigation();
  const hasDocuments = useSelect(state => selectDocuments(state).length > 0);
  useTopBar({
    title: t(messages.title),
    right: {
      label: t(common.import),
      onPress: () => navigation.present({screen: 'ImportDocuments'}),
    },
  });
  return hasDocuments ? <DocumentList /> : <NoDocuments />;
};
