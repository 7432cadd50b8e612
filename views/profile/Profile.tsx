import {type FC, useState} from 'react';
import type {ObjectShape} from 'yup';
import {Card} from '../../components/Card';
import {DateField} from '../../components/forms/DateField';
import {Form} from '../../components/forms/Form';
import {FormScreen} from '../../components/forms/FormScreen';
import {optionalText} from '../../components/forms/rules';
import {TextField} from '../../components/forms/TextField';
import {PersonFields, personRules} from '../../components/person/PersonFields';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import type {Locale} from '../../i18n/locale';
import {terms} from '../../i18n/messages';
import {selectProfile} from '../../store/logbook';
import {saveProfileDetails} from '../../store/profile';
import {messages} from './messages';

const LIKELY_BIRTH_DATE = '1990-01-01';

const rules = (locale: Locale): ObjectShape => ({
  ...personRules(locale),
  email: optionalText(locale).matches(
    /^(\S+@\S+)?$/,
    locale.t(messages.badEmail),
  ),
  phone: optionalText(locale),
  nearestAirport: optionalText(locale),
});

export const Profile: FC = () => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const [profile] = useState(useSelect(selectProfile));
  const {
    fullName,
    nationality,
    rank,
    dateOfBirth = '',
    email,
    phone,
    nearestAirport,
    availableFrom = '',
  } = profile;
  const initialValues = {
    fullName,
    nationality,
    rank,
    dateOfBirth,
    email,
    phone,
    nearestAirport,
    availableFrom,
  };

  const save = async (values: typeof initialValues): Promise<void> => {
    dispatch(
      saveProfileDetails({
        ...values,
        dateOfBirth: values.dateOfBirth || undefined,
        availableFrom: values.availableFrom || undefined,
      }),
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
      </FormScreen>
    </Form>
  );
};
