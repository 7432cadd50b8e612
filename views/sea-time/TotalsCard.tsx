import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Figure} from '../../components/Figure';
import {FigureText} from '../../components/FigureText';
import {SpaceBetween} from '../../components/SpaceBetween';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {dotted, spoken} from '../../i18n/lists';
import {terms} from '../../i18n/messages';
import {earningsByCurrency} from '../../logbook/sea-time/earnings';
import {totalSeaDays} from '../../logbook/sea-time/seaDays';
import {yearName, yearOf, yearPeriod} from '../../logbook/sea-time/years';
import {selectContracts, selectProfile} from '../../store/logbook';
import {selectToday} from '../../store/session';
import {space} from '../../theme/sizes';
import {messages} from './messages';

export const TotalsCard = memo<{year?: number}>(({year}) => {
  const {t, number, money} = useLocale();
  const contracts = useSelect(selectContracts);
  const today = useSelect(selectToday);
  const yearStart = useSelect(state => selectProfile(state).yearStart);

  const shownYear = year ?? yearOf(today, yearStart);
  const period = yearPeriod(shownYear, yearStart);
  const isThisCalendarYear = !year && yearStart === '01-01';
  const earnings = earningsByCurrency(
    contracts,
    today,
    year ? period : undefined,
  );

  // Small and plain, since this screen is opened in the mess room.
  const payLine = (part: 'paid' | 'unpaid', label: string): ReactNode => {
    const amounts = earnings
      .filter(each => each[part] > 0)
      .map(each => money(each[part], each.currency));
    return (
      amounts.length > 0 && (
        <FigureText
          size="caption"
          color="muted"
          aria-label={spoken(label, ...amounts)}>
          {`${label}: ${dotted(...amounts)}`}
        </FigureText>
      )
    );
  };

  return (
    <Card>
      <SpaceBetween>
        {!year && (
          <Figure
            label={t(messages.totalDays)}
            value={number(totalSeaDays(contracts, today))}
          />
        )}
        <Figure
          label={
            isThisCalendarYear
              ? t(messages.daysThisYear)
              : t(messages.daysInYear, {year: yearName(shownYear, yearStart)})
          }
          value={number(totalSeaDays(contracts, today, period))}
        />
      </SpaceBetween>
      {earnings.length > 0 && (
        <View style={styles.pay}>
          {payLine('paid', t(terms.paid))}
          {payLine('unpaid', t(terms.unpaid))}
          <AppText size="caption" color="muted">
            {t(messages.estimated)}
          </AppText>
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({pay: {gap: 2, marginTop: -space.s}});
