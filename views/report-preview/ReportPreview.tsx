import {type FC, useCallback} from 'react';
import {Button} from '../../components/Button';
import {useSignOffCheck} from '../../components/contracts/useSignOffCheck';
import {EmptyState} from '../../components/EmptyState';
import {Loading} from '../../components/Loading';
import {common} from '../../components/messages';
import {Screen, ScrollScreen} from '../../components/Screen';
import {useLocale} from '../../helpers/locale';
import {useAppStore, useSelect, useStoreDispatch} from '../../helpers/store';
import {useLoaded} from '../../helpers/useLoaded';
import {useNavigation} from '../../helpers/useNavigation';
import {useProGate} from '../../helpers/usePro';
import {useTopBar} from '../../helpers/useTopBar';
import {useWorkFolders} from '../../helpers/useWorkFolders';
import {terms} from '../../i18n/messages';
import type {Career} from '../../report/cv/career';
import {printReportToShare, selectCareer} from '../../store/report';
import {sharePdfs} from '../../store/share';
import {messages} from './messages';
import {PrintedPages} from './PrintedPages';

const Printing: FC<{career: Career}> = ({career}) => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const {hold} = useWorkFolders();
  const report = useLoaded(
    useCallback(
      () => dispatch(printReportToShare(career, hold)),
      [dispatch, career, hold],
    ),
  );

  const store = useAppStore();
  const needPro = useProGate('report');
  const checkSignOff = useSignOffCheck();
  const path = report.status === 'ready' ? report.value : undefined;

  // After a purchase it is printed again, so that it leaves without the preview mark.
  const share = (): unknown =>
    checkSignOff(() =>
      needPro(async () => {
        const clean =
          path && !career.isPreview
            ? path
            : await dispatch(
                printReportToShare(selectCareer(store.getState()), hold),
              );
        await dispatch(sharePdfs([clean]));
      }),
    );

  if (path) {
    return <PrintedPages path={path} onShare={share} />;
  }
  if (report.status === 'loading') {
    return (
      <Screen>
        <Loading label={t(messages.making)} />
      </Screen>
    );
  }
  return (
    <ScrollScreen>
      <EmptyState
        announced
        icon="file-pdf"
        title={t(messages.failedTitle)}
        text={t(messages.failed)}>
        <Button label={t(common.retry)} onPress={report.retry} />
      </EmptyState>
    </ScrollScreen>
  );
};

export const ReportPreview: FC = () => {
  const {t} = useLocale();
  const navigation = useNavigation();
  const career = useSelect(selectCareer);
  useTopBar({
    title: t(messages.title),
    left: {label: t(common.close), onPress: navigation.close},
  });

  return career.profile.reportSections.length > 0 ? (
    <Printing career={career} />
  ) : (
    <ScrollScreen>
      <EmptyState
        announced
        icon="file-pdf"
        title={t(messages.noSectionsTitle)}
        text={t(terms.noSections)}>
        <Button label={t(messages.chooseSections)} onPress={navigation.close} />
      </EmptyState>
    </ScrollScreen>
  );
};
