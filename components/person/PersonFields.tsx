import type {FC} from 'react';
import type {ObjectShape} from 'yup';
import {useLocale} from '../../helpers/locale';
import type {Locale} from '../../i18n/locale';
import {terms} from '../../i18n/messages';
import {usualRanks} from '../../logbook/sea-time/ranks';
import {optionalText, requiredText} from '../forms/rules';
import {TextField} from '../forms/TextField';
import {messages} from './messages';

export const personRules = (locale: Locale): ObjectShape => ({
  fullName: requiredText(locale),
  nationality: optionalText(locale),
  rank: optionalText(locale),
});

export const PersonFields: FC = () => {
  const {t, language} = useLocale();
  return (
    <>
      <TextField
        name="fullName"
        label={messages.fullName}
        hint={t(messages.fullNameHint)}
        required
      />
      <TextField name="nationality" label={terms.nationality} />
      <TextField
        name="rank"
        label={terms.rank}
        suggestions={usualRanks(language)}
      />
    </>
  );
};
