import type {FC} from 'react';
import {useLocale} from '../../helpers/locale';
import {useColors} from '../../helpers/theme';
import {useNavigation} from '../../helpers/useNavigation';
import {dotted, spoken} from '../../i18n/lists';
import type {Contract} from '../../logbook/records/contract';
import {expectedEnd} from '../../logbook/sea-time/contracts';
import {AppText} from '../AppText';
import {ListItem} from '../ListItem';

interface Props {
  contract: Contract;
  remarks: string[];
}

/** A contract in brief, with why it is listed. A tap opens its form. */
export const ContractLine: FC<Props> = ({contract, remarks}) => {
  const {dates} = useLocale();
  const navigation = useNavigation();
  const {tones} = useColors();
  const {id, vesselName, rank, vesselType, signOn} = contract;
  const period = dates(signOn, expectedEnd(contract));
  return (
    <ListItem
      label={spoken(vesselName, rank, period, ...remarks)}
      onPress={() =>
        navigation.present({screen: 'ContractForm', contractId: id})
      }>
      <AppText size="detail" bold>
        {vesselName}
      </AppText>
      <AppText size="caption" color="muted">
        {dotted(rank, vesselType, period)}
      </AppText>
      {remarks.map(remark => (
        <AppText
          key={remark}
          size="caption"
          style={{color: tones.warning.text}}>
          {remark}
        </AppText>
      ))}
    </ListItem>
  );
};
