import {type FC, useCallback} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Loading} from '../../components/Loading';
import {common} from '../../components/messages';
import {Screen, ScrollScreen} from '../../components/Screen';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useLoaded} from '../../helpers/useLoaded';
import {useNavigation} from '../../helpers/useNavigation';
import {useTopBar} from '../../helpers/useTopBar';
import {
  MAX_REPORT_SCAN_MEGABYTES,
  printReport,
  TooManyScansError,
} from '../../store/report';
import {selectIsPro} from '../../store/selectors';
import {messages} from './messages';
import {PrintedPages} from './PrintedPages';

const Printing: FC = () => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const report = useLoaded(
    useCallback(() => dispatch(printReport()), [dispatch]),
  );

  if (report.status === 'ready') {
    return <PrintedPages report={report.value} />;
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
      {report.error instanceof TooManyScansError ? (
        <EmptyState
          announced
          icon="file-image"
          title={t(messages.tooManyScansTitle)}
          text={t(messages.tooManyScans, {
            megabytes: report.error.megabytes,
            limit: MAX_REPORT_SCAN_MEGABYTES,
          })}>
          <Button
            label={t(messages.chooseCategories)}
            onPress={navigation.close}
          />
        </EmptyState>
      ) : (
        <EmptyState
          announced
          icon="file-pdf"
          title={t(messages.failedTitle)}
          text={t(messages.failed)}>
          <Button label={t(common.retry)} onPress={report.retry} />
        </EmptyState>
      )}
    </ScrollScreen>
  );
};

export const ReportPreview: FC = () => {
  const {t} = useLocale();
  const navigation = useNavigation();
  const isPro = useSelect(selectIsPro);
  useTopBar({
    title: t(messages.title),
    left: {label: t(common.close), onPress: navigation.close},
  });

  // Buying Pro from here prints the report again, without its preview mark.
  return <Printing key={isPro ? 'pro' : 'free'} />;
};
