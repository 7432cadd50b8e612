import {useFormikContext} from 'formik';
import {type FC, useMemo} from 'react';
import {Card} from '../../components/Card';
import {fieldNames} from '../../components/documents/messages';
import {ChoiceField} from '../../components/forms/ChoiceField';
import {DateField} from '../../components/forms/DateField';
import {TextField} from '../../components/forms/TextField';
import {useLocale} from '../../helpers/locale';
import {categoryNames} from '../../i18n/messages';
import {usualTitles} from '../../logbook/documents/usualTitles';
import {CATEGORIES} from '../../logbook/records/document';
import {messages} from './messages';
import type {DocumentValues} from './values';

export const DocumentFieldCards: FC = () => {
  const {t} = useLocale();
  const {category} = useFormikContext<DocumentValues>().values;
  const titles = useMemo(() => usualTitles(category), [category]);
  return (
    <>
      <Card>
        <ChoiceField
          name="category"
          label={fieldNames.category}
          values={CATEGORIES}
          labelOf={each => t(categoryNames[each])}
        />
        <TextField
          name="title"
          label={fieldNames.title}
          suggestions={titles}
          required
        />
        <TextField name="number" label={fieldNames.number} kind="code" />
        <DateField name="issueDate" label={fieldNames.issueDate} />
        <DateField
          name="expiryDate"
          label={fieldNames.expiryDate}
          hint={t(messages.noExpiryHint)}
        />
      </Card>
      <Card>
        <TextField name="holderName" label={fieldNames.holderName} />
        <TextField name="issuer" label={fieldNames.issuer} />
        <TextField name="notes" label={fieldNames.notes} kind="notes" />
      </Card>
    </>
  );
};
