import {useFormikContext} from 'formik';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import type {ObjectShape} from 'yup';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ChipChoice} from '../../components/Chips';
import {DateField} from '../../components/forms/DateField';
import {Form} from '../../components/forms/Form';
import {dayRule} from '../../components/forms/rules';
import {useLocale} from '../../helpers/locale';
import {useSelect, useSnapshot} from '../../helpers/store';
import {useTopBar} from '../../helpers/useTopBar';
import {spoken} from '../../i18n/lists';
import type {Locale} from '../../i18n/locale';
import {asDay, type Day, inOrder, isDay, plusMonths} from '../../logbook/days';
import {
  offeredVoyage,
  type Voyage,
  voyagesAhead,
} from '../../logbook/joining/voyages';
import type {Period} from '../../logbook/sea-time/periods';
import type {ScreenParams} from '../../services/navigator';
import {selectContracts} from '../../store/logbook';
import {selectToday} from '../../store/session';
import {messages} from './messages';
import {Shortfalls} from './Shortfalls';

const MONTH_CHOICES = Array.from({length: 12}, (_, index) => index + 1);
const USUAL_MONTHS = 6;
const MOST_YEARS_AHEAD = 5;
const OFFER = 'offer';

type Props = ScreenParams['JoiningCheck'];

interface OfferValues {
  joining: string;
  months: number;
  /** In place of the months. */
  end: string;
}

const rules = (locale: Locale, today: Day): ObjectShape => ({
  joining: dayRule(locale, {
    today,
    yearsAhead: MOST_YEARS_AHEAD,
    required: true,
  }).test('ahead', locale.t(messages.inThePast), day =>
    inOrder(today, asDay(day)),
  ),
  end: dayRule(locale, {
    today,
    yearsAhead: MOST_YEARS_AHEAD,
    notBefore: {field: 'joining', message: messages.beforeJoiningDate},
  }),
});

/** Nothing while the dates are no voyage that lies ahead. */
const offerOf = (
  {joining, months, end}: OfferValues,
  today: Day,
): Period | undefined => {
  const isAhead = (day: string, from: Day): boolean =>
    isDay(day) &&
    from <= day &&
    day <= plusMonths(today, 12 * MOST_YEARS_AHEAD);
  if (!isAhead(joining, today) || (end && !isAhead(end, joining))) {
    return undefined;
  }
  return end ? {from: joining, to: end} : offeredVoyage(joining, months);
};

const VoyageCheck: FC<Props> = ({contractId = OFFER}) => {
  const {t, date} = useLocale();
  const today = useSelect(selectToday);
  const {values, setValues} = useFormikContext<OfferValues>();
  const voyages = voyagesAhead(useSelect(selectContracts), today);
  const [chosenId, setChosenId] = useState(contractId);
  const voyageOf = (id: string): Voyage | undefined =>
    voyages.find(each => each.contractId === id);
  const chosen = voyageOf(chosenId);

  const labelOf = (id: string): string => {
    const voyage = voyageOf(id);
    return voyage
      ? spoken(voyage.vesselName, date(voyage.from))
      : t(messages.offer);
  };

  return (
    <Shortfalls voyage={chosen ?? offerOf(values, today)} voyages={voyages}>
      {voyages.length > 0 && (
        <ChipChoice
          label={t(messages.contract)}
          values={[...voyages.map(each => each.contractId), OFFER]}
          labelOf={labelOf}
          selected={chosen ? chosenId : OFFER}
          onPick={setChosenId}
        />
      )}
      {!chosen && (
        <Card>
          <DateField name="joining" label={messages.joiningDate} required />
          <View>
            <AppText size="detail" color="muted" aria-hidden>
              {t(messages.length)}
            </AppText>
            <ChipChoice
              scrolls
              label={t(messages.length)}
              values={MONTH_CHOICES}
              labelOf={String}
              selected={values.end ? 0 : values.months}
              onPick={months => setValues({...values, months, end: ''}, true)}
            />
          </View>
          <DateField
            name="end"
            label={messages.endDate}
            near={asDay(values.joining)}
          />
        </Card>
      )}
    </Shortfalls>
  );
};

export const JoiningCheck: FC<Props> = ({contractId}) => {
  const {t} = useLocale();
  useTopBar({title: t(messages.title)});
  return (
    <Form
      initialValues={{
        joining: useSnapshot(selectToday),
        months: USUAL_MONTHS,
        end: '',
      }}
      rules={rules}>
      <VoyageCheck contractId={contractId} />
    </Form>
  );
};
