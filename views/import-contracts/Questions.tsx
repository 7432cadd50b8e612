import type {FC} from 'react';
import {RowCard} from '../../components/Card';
import {ChipChoice} from '../../components/Chips';
import {currencyOptions} from '../../components/contracts/currencyOptions';
import {ButtonRow} from '../../components/Row';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import type {DateOrder} from '../../logbook/reader/dateOrder';
import {selectContracts} from '../../store/logbook';
import {messages} from './messages';
import type {SheetProps} from './SheetPreview';

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];

/** What the file itself does not settle. */
export const Questions: FC<SheetProps> = ({
  sheet: {dateExample, needsCurrency},
  options,
  onChange,
}) => {
  const {t, date, language} = useLocale();
  const navigation = useNavigation();
  const contracts = useSelect(selectContracts);
  const question =
    dateExample && t(messages.dateOrder, {text: dateExample.text});

  const chooseCurrency = (): Promise<void> =>
    navigation.push({
      screen: 'Picker',
      title: t(messages.currency),
      options: currencyOptions(contracts, language),
      selected: options.currency,
      onPick: currency => onChange({currency}),
    });

  return (
    <>
      {question ? (
        <Section title={question} note={t(messages.dateOrderNote)}>
          <ChipChoice<DateOrder | undefined>
            label={question}
            values={DATE_ORDERS}
            labelOf={order => date(dateExample[order ?? 'dayFirst'])}
            selected={options.dateOrder}
            onPick={dateOrder => onChange({dateOrder})}
          />
        </Section>
      ) : null}
      {needsCurrency && (
        <RowCard>
          <ButtonRow
            icon="bank"
            title={t(messages.currency)}
            detail={options.currency}
            onPress={chooseCurrency}
          />
        </RowCard>
      )}
    </>
  );
};
