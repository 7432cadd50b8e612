import {memo} from 'react';
import {Card, RowCard} from '../../components/Card';
import {Figure} from '../../components/Figure';
import {NavyTheme} from '../../components/NavyTheme';
import {ButtonRow} from '../../components/Row';
import {Section} from '../../components/Section';
import {SpaceBetween} from '../../components/SpaceBetween';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {terms} from '../../i18n/messages';
import {earningsByCurrency} from '../../logbook/sea-time/earnings';
import {totalSeaDays} from '../../logbook/sea-time/seaDays';
import {yearName, yearOf, yearPeriod} from '../../logbook/sea-time/years';
import {selectContracts, selectProfile} from '../../store/logbook';
import {selectToday} from '../../store/session';
import {messages} from './messages';

export const TotalsCard = memo<{year?: number}>(({year}) => {
  const {t, number, money} = useLocale();
  const navigation = useNavigation();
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
  const amounts = (part: 'paid' | 'unpaid'): string =>
    earnings.map(each => money(each[part], each.currency)).join('\n');

  return (
    <Section note={earnings.length > 0 ? t(terms.earningsFormula) : undefined}>
      <NavyTheme>
        <RowCard>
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
                    : t(messages.daysInYear, {
                        year: yearName(shownYear, yearStart),
                      })
                }
                value={number(totalSeaDays(contracts, today, period))}
              />
            </SpaceBetween>
            {earnings.length > 0 && (
              <SpaceBetween>
                <Figure
                  size="detail"
                  label={t(terms.paid)}
                  value={amounts('paid')}
                />
                <Figure
                  size="detail"
                  label={t(terms.unpaid)}
                  value={amounts('unpaid')}
                />
              </SpaceBetween>
            )}
          </Card>
          <ButtonRow
            icon="bar-chart"
            title={t(messages.breakdown)}
            onPress={() => navigation.push({screen: 'Breakdown'})}
          />
          <ButtonRow
            icon="bank"
            title={t(messages.earningsForTax)}
            onPress={() => navigation.push({screen: 'Earnings', year})}
          />
        </RowCard>
      </NavyTheme>
    </Section>
  );
});
