import type {FC} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {ScrollScreen} from '../../components/Screen';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useTopBar} from '../../helpers/useTopBar';
import type {ScreenParams} from '../../services/navigator';
import {selectDocument} from '../../store/logbook';
import {ArchiveAndDelete} from './ArchiveAndDelete';
import {CalendarAction} from './CalendarAction';
import {Details} from './Details';
import {MainAction} from './MainAction';
import {messages} from './messages';
import {Pages} from './Pages';
import {Reminders} from './Reminders';

export const DocumentDetail: FC<ScreenParams['DocumentDetail']> = ({
  documentId,
}) => {
  const {t} = useLocale();
  const navigation = useNavigation();
  const document = useSelect(state => selectDocument(state, documentId));
  useTopBar({
    title: t(messages.title),
    right: document && {
      label: t(messages.edit),
      onPress: () => navigation.present({screen: 'DocumentForm', documentId}),
    },
  });

  if (!document) {
    return (
      <ScrollScreen>
        <EmptyState
          icon="delete"
          title={t(messages.goneTitle)}
          text={t(messages.gone)}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen footer={<MainAction document={document} />}>
      <Details document={document} />
      <Pages document={document} />
      {!document.archived && <Reminders document={document} />}
      {!document.archived && document.expiryDate !== undefined && (
        <CalendarAction documentId={documentId} />
      )}
      <ArchiveAndDelete document={document} />
    </ScrollScreen>
  );
};
