import {type FC, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {MissingFiles} from '../../components/attachments/MissingFiles';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {useLocale} from '../../helpers/locale';
import {useNativeViews, useServices} from '../../helpers/screen';
import {useSelect} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {spoken} from '../../i18n/lists';
import {sectionNames} from '../../i18n/messages';
import {selectProfile} from '../../store/logbook';
import type {PrintedReport} from '../../store/report';
import {selectIsPro} from '../../store/selectors';
import {messages} from './messages';

export const PrintedPages: FC<{report: PrintedReport}> = ({
  report: {path, missingScans},
}) => {
  const {t} = useLocale();
  const {sharer} = useServices();
  const {PdfView} = useNativeViews();
  const navigation = useNavigation();
  const isPro = useSelect(selectIsPro);
  const {fullName, report} = useSelect(selectProfile);
  const [isShown, setShown] = useState(true);

  // On Android the pages are pictures, which a screen reader cannot read.
  const summary = t(messages.summary, {
    name: fullName,
    sections: spoken(
      ...report.sections.map(section => t(sectionNames[section])),
    ),
  });
  const share = (): Promise<void> =>
    isPro
      ? sharer.share(path, 'application/pdf')
      : navigation.present({screen: 'Pro'});

  return (
    <Screen
      footer={
        <>
          {!isPro && (
            <AppText size="caption" color="muted" centred style={styles.note}>
              {t(messages.previewOnly)}
            </AppText>
          )}
          <Button
            grow
            icon={isPro ? 'share-alt' : 'lock'}
            label={t(messages.share)}
            onPress={share}
          />
        </>
      }>
      <MissingFiles count={missingScans} />
      {!isShown && <Banner kind="error" text={t(messages.notShown)} />}
      <View accessible role="img" aria-label={summary} style={styles.pages}>
        <PdfView path={path} onError={() => setShown(false)} />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({pages: {flex: 1}, note: {width: '100%'}});
