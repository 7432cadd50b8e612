import type {FC} from 'react';
import type {ObjectShape} from 'yup';
import {Card} from '../../components/Card';
import {DateField} from '../../components/forms/DateField';
import {FoldedFields} from '../../components/forms/FoldedFields';
import {Form} from '../../components/forms/Form';
import {FormScreen} from '../../components/forms/FormScreen';
import {dayRule, optionalText} from '../../components/forms/rules';
import {TextField} from '../../components/forms/TextField';
import {PersonFields, personRules} from '../../components/person/PersonFields';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSnapshot, useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import type {Locale} from '../../i18n/locale';
import {terms} from '../../i18n/messages';
import {asDay, type Day} from '../../logbook/days';
import {changedFields} from '../../logbook/records/content';
import type {ProfileValues} from '../../logbook/records/profile';
import {usualRanks} from '../../logbook/sea-time/ranks';
import {selectProfile} from '../../store/logbook';
import {changeProfile} from '../../store/profile';
import {messages} from './messages';
import {PhotoField} from './PhotoField';

const LIKELY_BIRTH_DATE = '1990-01-01';

// name@example.com, in any alphabet
const EMAIL = /^([^\s@,;]+@([^\s@,;.]+\.)+[^\s@,;.]{2,})?$/;

const FOLDED_FIELDS = [
  {name: 'rankSought', label: terms.rankSought},
  {name: 'placeOfBirth', label: terms.placeOfBirth},
  {name: 'address', label: terms.address, kind: 'notes'},
  {name: 'nextOfKin', label: terms.nextOfKin, kind: 'notes'},
  {name: 'education', label: terms.education, kind: 'notes'},
  {name: 'spokenLanguages', label: terms.spokenLanguages},
  {name: 'height', label: terms.height, kind: 'measure'},
  {name: 'weight', label: terms.weight, kind: 'measure'},
  {name: 'coverallSize', label: terms.coverallSize, kind: 'code'},
  {name: 'shoeSize', label: terms.shoeSize, kind: 'code'},
] as const;

const MAX_DETAIL_LENGTH = 500;

/** In their order on the screen. */
const FIELDS = [
  'fullName',
  'nationality',
  'rank',
  'dateOfBirth',
  'email',
  'phone',
  'nearestAirport',
  'availableFrom',
  'photo',
  ...FOLDED_FIELDS.map(({name}) => name),
] as const;

type Values = Record<(typeof FIELDS)[number], string>;

const rules = (locale: Locale, today: Day): ObjectShape => ({
  ...personRules(locale),
  dateOfBirth: dayRule(locale, {today, yearsAhead: 0}),
  email: optionalText(locale).matches(EMAIL, locale.t(messages.badEmail)),
  phone: optionalText(locale),
  nearestAirport: optionalText(locale),
  availableFrom: dayRule(locale, {today, yearsAhead: 5}),
  ...Object.fromEntries(
    FOLDED_FIELDS.map(({name}) => [
      name,
      optionalText(locale, MAX_DETAIL_LENGTH),
    ]),
  ),
});

const detailsOf = (values: Values): Partial<ProfileValues> => ({
  ...values,
  dateOfBirth: asDay(values.dateOfBirth),
  availableFrom: asDay(values.availableFrom),
});

export const Profile: FC = () => {
  const {t, language} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const profile = useSnapshot(selectProfile);
  const initialValues = Object.fromEntries(
    FIELDS.map(field => [field, profile[field] ?? '']),
  ) as Values;

  const save = async (values: Values): Promise<void> => {
    dispatch(
      changeProfile(changedFields(detailsOf(initialValues), detailsOf(values))),
    );
    await navigation.close();
  };

  return (
    <Form initialValues={initialValues} rules={rules} onSubmit={save}>
      <FormScreen title={messages.title}>
        <Card>
          <PersonFields />
          <DateField
            name="dateOfBirth"
            label={terms.dateOfBirth}
            near={LIKELY_BIRTH_DATE}
          />
        </Card>
        <Section
          title={t(messages.forAgencies)}
          note={t(messages.forAgenciesNote)}>
          <Card>
            <TextField name="email" label={terms.email} kind="email" />
            <TextField name="phone" label={terms.phone} kind="phone" />
            <TextField name="nearestAirport" label={terms.nearestAirport} />
            <DateField name="availableFrom" label={terms.availableFrom} />
          </Card>
        </Section>
        <FoldedFields
          title={t(messages.more)}
          fields={FOLDED_FIELDS.map(field =>
            field.name === 'rankSought'
              ? {...field, suggestions: usualRanks(language)}
              : field,
          )}>
          <PhotoField />
        </FoldedFields>
      </FormScreen>
    </Form>
  );
};
