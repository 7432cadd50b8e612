import {type FC, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {common} from '../../components/messages';
import {Screen} from '../../components/Screen';
import {useLocale} from '../../helpers/locale';
import {useNativeViews} from '../../helpers/screen';
import {useSelect} from '../../helpers/store';
import {spoken} from '../../i18n/lists';
import {sectionNames} from '../../i18n/messages';
import {selectProfile} from '../../store/logbook';
import {selectIsPro} from '../../store/selectors';
import {messages} from './messages';

export const PrintedPages: FC<{path: string; onShare(): unknown}> = ({
  path,
  onShare,
}) => {
  const {t} = useLocale();
  const {PdfView} = useNativeViews();
  const isPro = useSelect(selectIsPro);
  const {fullName, reportSections} = useSelect(selectProfile);
  const [isShown, setShown] = useState(true);

  // On Android the pages are pictures, which a screen reader cannot read.
  const summary = t(messages.summary, {
    name: fullName,
    sections: spoken(
      ...reportSections.map(section => t(sectionNames[section])),
    ),
  });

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
            label={t(common.share)}
            onPress={onShare}
          />
        </>
      }>
      {!isShown && <Banner kind="error" text={t(messages.notShown)} />}
      <View accessible role="img" aria-label={summary} style={styles.pages}>
        <PdfView path={path} onError={() => setShown(false)} />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({pages: {flex: 1}, note: {width: '100%'}});
