import {memo, useEffect, useState} from 'react';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {NavyTheme} from '../../components/NavyTheme';
import {Tappable} from '../../components/Tappable';
import {useLocale} from '../../helpers/locale';
import {useServices} from '../../helpers/screen';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useIsVisible} from '../../helpers/useIsVisible';
import {useNavigation} from '../../helpers/useNavigation';
import type {Career} from '../../report/cv/career';
import {renderFirstPage, selectCareer} from '../../store/report';
import {brand} from '../../theme/colors';
import {radius, space} from '../../theme/sizes';
import {messages} from './messages';

// Lets the tap show first, and makes one print of several quick changes.
const PRINT_AFTER_MS = 150;

/** The CV's real first page. The last one stays in sight while the next is printed. */
export const FirstPage = memo(() => {
  const {t} = useLocale();
  const {logger} = useServices();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const isVisible = useIsVisible();
  const career = useSelect(selectCareer);
  const [shown, setShown] = useState<{career: Career; uri?: string}>();
  const isStale = shown?.career !== career;

  useEffect(() => {
    if (!isVisible || !isStale) {
      return undefined;
    }
    const timer = setTimeout(async () => {
      try {
        setShown({career, uri: await dispatch(renderFirstPage(career))});
      } catch (error) {
        logger.error('report', error);
        setShown({career});
      }
    }, PRINT_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isVisible, isStale, career, dispatch, logger]);

  return (
    <NavyTheme>
      <Tappable
        label={t(messages.firstPage)}
        onPress={() => navigation.present({screen: 'ReportPreview'})}
        style={styles.desk}>
        {shown?.uri ? (
          <Image
            testID="first-page"
            source={{uri: shown.uri}}
            style={styles.page}
          />
        ) : (
          <View style={styles.page}>
            {shown ? (
              <Banner kind="warning" text={t(messages.notShown)} />
            ) : (
              <ActivityIndicator color={brand.brass} aria-hidden />
            )}
          </View>
        )}
      </Tappable>
    </NavyTheme>
  );
});

const styles = StyleSheet.create({
  desk: {
    alignItems: 'center',
    padding: space.l,
    borderRadius: radius.card,
    backgroundColor: brand.navy,
  },
  page: {
    justifyContent: 'center',
    width: '86%',
    maxWidth: 420,
    aspectRatio: 210 / 297,
    borderRadius: 2,
  },
});
