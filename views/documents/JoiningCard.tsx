import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {missingNames} from '../../components/documents/messages';
import {Icon, type IconName} from '../../components/Icon';
import {Tappable} from '../../components/Tappable';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {useIsLargeText} from '../../helpers/textSize';
import {useColors} from '../../helpers/theme';
import {useNavigation} from '../../helpers/useNavigation';
import {spoken} from '../../i18n/lists';
import {missingEssentials} from '../../logbook/joining/check';
import {outlookFor} from '../../logbook/joining/voyages';
import {selectContracts, selectCurrentDocuments} from '../../store/logbook';
import {selectToday} from '../../store/session';
import {brand} from '../../theme/colors';
import {radius, space} from '../../theme/sizes';
import {messages} from './messages';

export const JoiningCard = memo(() => {
  const {t, date} = useLocale();
  const navigation = useNavigation();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const documents = useSelect(selectCurrentDocuments);
  const outlook = outlookFor(
    documents,
    useSelect(selectContracts),
    useSelect(selectToday),
  );
  const open = (): Promise<void> =>
    navigation.push({
      screen: 'JoiningCheck',
      contractId: outlook?.voyage.contractId,
    });

  const verdict = (): {icon: IconName; title: string} => {
    if (!outlook) {
      return {icon: 'carry-out', title: t(messages.checkOffer)};
    }
    if (outlook.shortfalls > 0) {
      return {
        icon: 'warning',
        title: t(messages.someLapse, {count: outlook.shortfalls}),
      };
    }
    const missing = missingEssentials(documents).at(0);
    return missing
      ? {icon: 'warning', title: t(missingNames[missing])}
      : {icon: 'check-circle', title: t(messages.allLast)};
  };
  const {icon, title} = verdict();
  const until =
    outlook &&
    t(messages.until, {
      vessel: outlook.voyage.vesselName,
      date: date(outlook.voyage.to),
    });

  return (
    <Tappable label={spoken(title, until)} onPress={open} style={styles.card}>
      {!isLargeText && <Icon name={icon} color={colors.action} />}
      <View style={styles.words}>
        <AppText size="detail" bold>
          {title}
        </AppText>
        {until && (
          <AppText size="caption" color="muted">
            {until}
          </AppText>
        )}
      </View>
      {!isLargeText && <Icon name="right" size={14} />}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.card,
    backgroundColor: brand.navy,
  },
  words: {flex: 1},
});
