import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {shallowEqual} from 'react-redux';
import {type ObjectShape, string} from 'yup';
import {Button} from '../../components/Button';
import {Card, RowCard} from '../../components/Card';
import {licenceTitle} from '../../components/contracts/goalTexts';
import {DateField} from '../../components/forms/DateField';
import {Form} from '../../components/forms/Form';
import {FormScreen} from '../../components/forms/FormScreen';
import {amountRule, dayRule} from '../../components/forms/rules';
import {TextField} from '../../components/forms/TextField';
import {PickerRow} from '../../components/PickerRow';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSnapshot, useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import type {Locale} from '../../i18n/locale';
import {asDay, type Day} from '../../logbook/days';
import {
  type Goal,
  type Licence,
  LICENCES,
} from '../../logbook/records/preferences';
import {readAmount} from '../../logbook/sea-time/amounts';
import {LICENCE_RULES} from '../../logbook/sea-time/licences';
import type {ScreenParams} from '../../services/navigator';
import {selectProfile} from '../../store/logbook';
import {changeProfile} from '../../store/profile';
import {selectGoalOutlook} from '../../store/seaTime';
import {requirementText} from '../next-licence/requirementText';
import {messages} from './messages';

const MAX_MONTHS = 120;

/** One for each of a licence's requirements, in their order. */
const MONTH_FIELDS = [
  {name: 'months', label: messages.months},
  {name: 'otherMonths', label: messages.otherMonths},
  {name: 'partMonths', label: messages.partMonths},
] as const;

type GoalValues = Record<
  'since' | 'leastSize' | (typeof MONTH_FIELDS)[number]['name'],
  string
> & {licence: Licence};

const valuesOf = ({
  licence,
  since = '',
  months = [],
  leastSize,
}: Goal): GoalValues => ({
  licence,
  since,
  months: String(months[0] ?? ''),
  otherMonths: String(months[1] ?? ''),
  partMonths: String(months[2] ?? ''),
  leastSize: String(leastSize ?? ''),
});

const goalOf = (values: GoalValues): Goal => ({
  licence: values.licence,
  since: asDay(values.since),
  months: LICENCE_RULES[values.licence].routes
    .flat()
    .map(
      (usual, index) =>
        Number(values[MONTH_FIELDS[index].name]) || usual.months,
    ),
  leastSize: readAmount(values.leastSize, 0).amount,
});

const rules = (locale: Locale, today: Day): ObjectShape => {
  const months = string()
    .trim()
    .test(
      'months',
      locale.t(messages.monthsRange, {max: MAX_MONTHS}),
      typed =>
        !typed || (/^[1-9]\d*$/.test(typed) && Number(typed) <= MAX_MONTHS),
    );
  return {
    since: dayRule(locale, {today, yearsAhead: 1}),
    months,
    otherMonths: months,
    partMonths: months,
    leastSize: amountRule(locale, () => 0),
  };
};

const GoalFields: FC = () => {
  const locale = useLocale();
  const {t} = locale;
  const {values, setValues} = useFormikContext<GoalValues>();
  const {licence} = values;
  const {routes, department} = LICENCE_RULES[licence];
  return (
    <>
      <RowCard>
        <PickerRow
          icon="flag"
          title={t(messages.licence)}
          values={LICENCES}
          labelOf={each => licenceTitle(each, locale)}
          selected={licence}
          // One licence's figures are not another's.
          onPick={picked =>
            picked !== licence &&
            setValues(valuesOf({licence: picked, since: values.since}))
          }
        />
        <Card>
          <DateField
            name="since"
            label={messages.since}
            hint={t(messages.sinceHint)}
          />
        </Card>
      </RowCard>
      <Section title={t(messages.ownRules)} note={t(messages.ownRulesNote)}>
        <Card>
          {routes.flat().map((requirement, index) => (
            <TextField
              key={index}
              {...MONTH_FIELDS[index]}
              kind="whole"
              hint={t(messages.usually, {
                requirement: requirementText(requirement, licence, locale),
              })}
            />
          ))}
          <TextField
            name="leastSize"
            label={
              department === 'deck'
                ? messages.leastTonnage
                : messages.leastPower
            }
            kind="whole"
          />
        </Card>
      </Section>
    </>
  );
};

export const GoalForm: FC<ScreenParams['GoalForm']> = ({goal}) => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const hasGoal = useSnapshot(selectGoalOutlook) !== undefined;
  const hasChosen = useSnapshot(
    state => selectProfile(state).goal !== undefined,
  );

  const save = (chosen: Goal | undefined): Promise<void> => {
    dispatch(changeProfile({goal: chosen}));
    return navigation.close();
  };

  // Saved unchanged, the rank's own next step would stop following the rank.
  const submit = (values: GoalValues): Promise<void> =>
    hasGoal && shallowEqual(values, valuesOf(goal))
      ? navigation.close()
      : save(goalOf(values));

  return (
    <Form initialValues={valuesOf(goal)} rules={rules} onSubmit={submit}>
      <FormScreen title={messages.title}>
        <GoalFields />
        {hasChosen && (
          <Button
            variant="secondary"
            label={t(messages.followRank)}
            onPress={() => save(undefined)}
          />
        )}
      </FormScreen>
    </Form>
  );
};
