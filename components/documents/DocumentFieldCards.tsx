import {useFormikContext} from 'formik';
import {type FC, useMemo} from 'react';
import {useLocale} from '../../helpers/locale';
import {categoryNames} from '../../i18n/messages';
import {titleIn} from '../../i18n/titles';
import {usualTitles} from '../../logbook/documents/usualTitles';
import type {Reading} from '../../logbook/import/reading';
import {CATEGORIES} from '../../logbook/records/document';
import {AfterFirstPaint} from '../AfterFirstPaint';
import {Card} from '../Card';
import {ChoiceField} from '../forms/ChoiceField';
import {TextField} from '../forms/TextField';
import {IssuerField} from './IssuerField';
import {fieldNames, messages} from './messages';
import {ReadDateField} from './ReadDateField';
import type {DocumentFieldValues} from './values';

interface Props {
  /** Of the pages that the values were read from. */
  reading?: Reading;
  issuers?: string[];
}

export const DocumentFieldCards: FC<Props> = ({reading, issuers}) => {
  const locale = useLocale();
  const {t} = locale;
  const {category} = useFormikContext<DocumentFieldValues>().values;
  const titles = useMemo(
    () => usualTitles(category).map(title => titleIn(locale, title)),
    [category, locale],
  );
  return (
    <>
      <Card>
        <ChoiceField
          name="category"
          label={fieldNames.category}
          values={CATEGORIES}
          // The page that was read takes half of the screen.
          scrolls={Boolean(reading)}
          labelOf={each => t(categoryNames[each])}
        />
        <TextField
          name="title"
          label={fieldNames.title}
          suggestions={titles}
          required
        />
        <TextField name="number" label={fieldNames.number} kind="code" />
        <ReadDateField name="issueDate" reading={reading} />
        <ReadDateField
          name="expiryDate"
          reading={reading}
          hint={t(messages.noExpiryHint)}
        />
      </Card>
      <AfterFirstPaint>
        <Card>
          <TextField name="holderName" label={fieldNames.holderName} />
          <IssuerField issuers={issuers} />
          <TextField name="notes" label={fieldNames.notes} kind="notes" />
        </Card>
      </AfterFirstPaint>
    </>
  );
};
