import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {NavyTheme} from '../../components/NavyTheme';
import {ProgressBar} from '../../components/ProgressBar';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {dotted} from '../../i18n/lists';
import {daysBetween} from '../../logbook/days';
import {
  daysLeftOf,
  expectedEnd,
  presentContract,
  progressPercent,
} from '../../logbook/sea-time/contracts';
import {selectContracts} from '../../store/logbook';
import {selectToday} from '../../store/session';
import {space} from '../../theme/sizes';
import {messages} from './messages';

/** The contract that the user is on, with its days left or, while ashore, the next one. */
export const PresentContract = memo(() => {
  const {t, dates} = useLocale();
  const today = useSelect(selectToday);
  const contract = presentContract(useSelect(selectContracts), today);
  if (!contract) {
    return null;
  }
  const {vesselName, rank, signOn} = contract;
  const percent = progressPercent(contract, today);
  const daysLeft = daysLeftOf(contract, today);

  const headline = (): string => {
    if (signOn > today) {
      return t(messages.joiningIn, {days: daysBetween(today, signOn)});
    }
    return daysLeft === undefined
      ? t(messages.dayOnBoard, {day: daysBetween(signOn, today) + 1})
      : t(messages.daysLeft, {days: daysLeft});
  };

  return (
    <NavyTheme>
      <Card>
        <View accessible style={styles.lines}>
          <AppText size="detail" color="action" bold>
            {dotted(vesselName, rank)}
          </AppText>
          <AppText size="title" bold>
            {headline()}
          </AppText>
          {percent !== undefined && (
            <View aria-hidden>
              <ProgressBar label={t(messages.progress)} percent={percent} />
            </View>
          )}
          <AppText size="caption" color="muted">
            {dates(signOn, expectedEnd(contract))}
          </AppText>
        </View>
      </Card>
    </NavyTheme>
  );
});

const styles = StyleSheet.create({lines: {gap: space.s}});
