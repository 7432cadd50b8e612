import {memo} from 'react';
import {AppText} from '../../components/AppText';
import {ListItem} from '../../components/ListItem';
import {ProgressBar} from '../../components/ProgressBar';
import {RowLine} from '../../components/RowLine';
import {StatusChip} from '../../components/StatusChip';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {dotted, spoken} from '../../i18n/lists';
import type {Message} from '../../i18n/locale';
import {paidStatusNames, terms} from '../../i18n/messages';
import type {Day} from '../../logbook/days';
import type {Contract} from '../../logbook/records/contract';
import {phaseOf, progressPercent} from '../../logbook/sea-time/contracts';
import {hasPay} from '../../logbook/sea-time/earnings';
import type {Period} from '../../logbook/sea-time/periods';
import {totalSeaDays} from '../../logbook/sea-time/seaDays';
import {selectToday} from '../../store/session';
import type {Tone} from '../../theme/colors';
import {messages} from './messages';

const chipFor = (
  contract: Contract,
  today: Day,
): {tone: Tone; message: Message} | undefined => {
  const phase = phaseOf(contract, today);
  if (phase !== 'finished') {
    return phase === 'ongoing'
      ? {tone: 'success', message: terms.onBoard}
      : {tone: 'neutral', message: terms.planned};
  }
  const isOwed = hasPay(contract) && contract.paidStatus !== 'paid';
  return isOwed
    ? {tone: 'warning', message: paidStatusNames[contract.paidStatus]}
    : undefined;
};

interface Props {
  contract: Contract;
  /** The year whose days are shown, under a filter. */
  within?: Period;
}

export const ContractRow = memo<Props>(({contract, within}) => {
  const {t, dates, country} = useLocale();
  const navigation = useNavigation();
  const today = useSelect(selectToday);
  const {id, vesselName, rank, vesselType, flag, signOn, signOff, plannedEnd} =
    contract;

  const chip = chipFor(contract, today);
  const period = dates(signOn, signOff ?? plannedEnd);
  const days = totalSeaDays([contract], today, within);
  const length = days > 0 && t(terms.days, {days});
  const percent = progressPercent(contract, today);
  const progress = percent !== undefined && t(messages.percent, {percent});

  return (
    <ListItem
      label={spoken(
        vesselName,
        chip && t(chip.message),
        rank,
        period,
        length,
        progress,
      )}
      onPress={() =>
        navigation.present({screen: 'ContractForm', contractId: id})
      }>
      <RowLine
        end={chip && <StatusChip tone={chip.tone} label={t(chip.message)} />}>
        <AppText size="detail" bold>
          {vesselName}
        </AppText>
      </RowLine>
      {rank || vesselType || flag ? (
        <AppText size="caption" color="muted">
          {dotted(rank, vesselType, country(flag))}
        </AppText>
      ) : null}
      <RowLine
        end={
          <AppText size="caption" bold>
            {dotted(length, progress)}
          </AppText>
        }>
        <AppText size="caption">{period}</AppText>
      </RowLine>
      {percent !== undefined && (
        <ProgressBar label={t(messages.progress)} percent={percent} />
      )}
    </ListItem>
  );
});
