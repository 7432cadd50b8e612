import {type FC, useMemo, useState} from 'react';
import {AppText} from '../../components/AppText';
import {PagePane} from '../../components/attachments/PagePane';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IssuerField} from '../../components/documents/IssuerField';
import {fieldNames} from '../../components/documents/messages';
import {ReadDateField} from '../../components/documents/ReadDateField';
import {scannedFieldRules} from '../../components/documents/rules';
import {Form} from '../../components/forms/Form';
import {FormScreen} from '../../components/forms/FormScreen';
import {TextField} from '../../components/forms/TextField';
import {ValidatingButton} from '../../components/forms/ValidatingButton';
import {Section} from '../../components/Section';
import {SpaceBetween} from '../../components/SpaceBetween';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {pagesOf} from '../../logbook/attachments/pages';
import {
  REVIEWED_FIELDS,
  type Scanned,
  type SuggestedField,
  suggestionsFor,
} from '../../logbook/import/scanned';
import {datesOnPage} from '../../logbook/reader/datesOnPage';
import {changedFields} from '../../logbook/records/content';
import type {ScreenParams} from '../../services/navigator';
import {selectToday} from '../../store/session';
import {messages} from './messages';

interface Props extends Omit<ScreenParams['ScanReview'], 'onAccept'> {
  onAccept(scanned: Scanned): unknown;
  /** These two are for a page that came from the camera. */
  onAddPage?(scanned: Scanned): void;
  onRetake?(): void;
}

type Values = Record<(typeof REVIEWED_FIELDS)[number], string>;

const EMPTY_VALUES: Values = {
  number: '',
  issueDate: '',
  expiryDate: '',
  holderName: '',
  issuer: '',
};

export const Review: FC<Props> = ({
  draft,
  reading,
  openFields,
  onAccept,
  onAddPage,
  onRetake,
}) => {
  const {t, language} = useLocale();
  const today = useSelect(selectToday);
  const [place, setPlace] = useState(0);
  const dates = useMemo(
    () => datesOnPage(draft.pages[place], today),
    [draft, place, today],
  );
  const suggested = suggestionsFor(openFields, reading.suggestions);
  const initialValues = {...EMPTY_VALUES, ...suggested};
  const isOpen = (field: SuggestedField): boolean => openFields.includes(field);

  const scannedOf = (values: Values): Scanned => {
    const corrected = changedFields(initialValues, values);
    return {
      draft,
      suggested: suggestionsFor(
        openFields.filter(field => !(field in corrected)),
        suggested,
      ),
      // A field that is emptied here keeps whatever the form already has.
      corrected: suggestionsFor(openFields, corrected),
    };
  };

  return (
    <Form
      initialValues={initialValues}
      rules={scannedFieldRules}
      onSubmit={values => onAccept(scannedOf(values))}>
      <FormScreen
        title={messages.reviewTitle}
        submitLabel={messages.use}
        startsChanged
        header={
          <PagePane
            pages={pagesOf(draft)}
            place={place}
            onTurn={setPlace}
            title={suggested.title ?? t(fieldNames.scans)}
          />
        }>
        <Section note={language === 'ru' ? t(messages.latinOnly) : undefined}>
          <AppText size="caption" color="muted">
            {t(messages.review)}
          </AppText>
          <Card>
            {isOpen('number') && (
              <TextField
                name="number"
                label={fieldNames.number}
                kind="code"
                suggested
              />
            )}
            {isOpen('issueDate') && (
              <ReadDateField
                name="issueDate"
                reading={reading}
                dates={dates}
                suggested
              />
            )}
            {isOpen('expiryDate') && (
              <ReadDateField
                name="expiryDate"
                reading={reading}
                dates={dates}
                suggested
              />
            )}
            {isOpen('holderName') && (
              <TextField
                name="holderName"
                label={fieldNames.holderName}
                suggested
              />
            )}
            {isOpen('issuer') && <IssuerField suggested />}
          </Card>
        </Section>
        {onAddPage && onRetake && (
          <SpaceBetween>
            <ValidatingButton<Values>
              icon="plus"
              label={t(messages.addPage)}
              onPress={values => onAddPage(scannedOf(values))}
            />
            <Button
              grow
              variant="plain"
              icon="camera"
              label={t(messages.retake)}
              onPress={onRetake}
            />
          </SpaceBetween>
        )}
      </FormScreen>
    </Form>
  );
};
