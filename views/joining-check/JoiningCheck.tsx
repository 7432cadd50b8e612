import {useFormikContext} from 'formik';
import {type FC, useState} from 'react';
import {Card} from '../../components/Card';
import {ChipChoice} from '../../components/Chips';
import {ChoiceField} from '../../components/forms/ChoiceField';
import {DateField} from '../../components/forms/DateField';
import {Form} from '../../components/forms/Form';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {useTopBar} from '../../helpers/useTopBar';
import type {Day} from '../../logbook/days';
import {offeredVoyage, voyagesAhead} from '../../logbook/joining/voyages';
import type {ScreenParams} from '../../services/navigator';
import {selectContracts} from '../../store/logbook';
import {selectToday} from '../../store/session';
import {messages} from './messages';
import {Shortfalls} from './Shortfalls';

const MONTH_CHOICES = Array.from({length: 12}, (_, index) => String(index + 1));
const USUAL_MONTHS = '6';
const OFFER = 'offer';

type Props = ScreenParams['JoiningCheck'];

const VoyageCheck: FC<Props> = ({contractId = OFFER}) => {
  const {t} = useLocale();
  const {values: offer} = useFormikContext<{joining: Day; months: string}>();
  const voyages = new Map(
    voyagesAhead(useSelect(selectContracts), useSelect(selectToday)).map(
      each => [each.contractId, each],
    ),
  );
  const [chosenId, setChosenId] = useState(contractId);
  const voyage = voyages.get(chosenId);

  return (
    <Shortfalls
      voyage={voyage ?? offeredVoyage(offer.joining, Number(offer.months))}>
      {voyages.size > 0 && (
        <ChipChoice
          label={t(messages.contract)}
          values={[...voyages.keys(), OFFER]}
          labelOf={id => voyages.get(id)?.vesselName ?? t(messages.offer)}
          selected={voyage ? chosenId : OFFER}
          onPick={setChosenId}
        />
      )}
      {!voyage && (
        <Card>
          <DateField name="joining" label={messages.joiningDate} required />
          <ChoiceField
            name="months"
            label={messages.length}
            values={MONTH_CHOICES}
            labelOf={String}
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
      initialValues={{joining: useSelect(selectToday), months: USUAL_MONTHS}}>
      <VoyageCheck contractId={contractId} />
    </Form>
  );
};
