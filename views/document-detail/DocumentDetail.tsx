import type {FC} from 'react';
import {AfterFirstPaint} from '../../components/AfterFirstPaint';
import {HolderQuestion} from '../../components/documents/HolderQuestion';
import {EmptyState} from '../../components/EmptyState';
import {ScrollScreen} from '../../components/Screen';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useTopBar} from '../../helpers/useTopBar';
import type {ScreenParams} from '../../services/navigator';
import {selectDocument} from '../../store/logbook';
import {ArchiveAndDelete} from './ArchiveAndDelete';
import {Attachments} from './Attachments';
import {CalendarAction} from './CalendarAction';
import {CvSwitches} from './CvSwitches';
import {Details} from './Details';
import {MainAction} from './MainAction';
import {messages} from './messages';
import {Reminders} from './Reminders';

export const DocumentDetail: FC<ScreenParams['DocumentDetail']> = ({
  documentId,
  wasJustScanned,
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
    <ScrollScreen
      key={documentId}
      footer={
        <MainAction document={document} wasJustScanned={wasJustScanned} />
      }>
      <HolderQuestion documents={[document]} />
      <Details document={document} />
      <Attachments document={document} />
      <AfterFirstPaint>
        {!document.archived && <Reminders document={document} />}
        {!document.archived && document.expiryDate !== undefined && (
          <CalendarAction documentId={documentId} />
        )}
        {!document.archived && <CvSwitches document={document} />}
        <ArchiveAndDelete document={document} />
      </AfterFirstPaint>
    </ScrollScreen>
  );
};
