import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {AttachmentsField} from '../../components/attachments/AttachmentsField';
import {Banner} from '../../components/Banner';
import {fieldNames} from '../../components/documents/messages';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useNavigation} from '../../helpers/useNavigation';
import {translatedReading} from '../../i18n/titles';
import type {ImportedFile} from '../../logbook/import/items';
import {combinedReading} from '../../logbook/import/reading';
import {
  hasValuesToReview,
  type Scanned,
  suggestionsFor,
} from '../../logbook/import/scanned';
import {messages} from './messages';
import {
  type DocumentValues,
  openFieldsOf,
  withoutFillings,
  withScanned,
} from './values';

/** The document's attachments. Each one that is added offers values for the fields that are still open. */
export const ScansField: FC<{documentId?: string}> = ({documentId}) => {
  const locale = useLocale();
  const {t} = locale;
  const navigation = useNavigation();
  const {values, touched, setValues} = useFormikContext<DocumentValues>();
  const hasChosenCategory = Boolean(touched.category);
  const openFields = openFieldsOf(values, hasChosenCategory);
  const nothingRead =
    !documentId &&
    values.drafts.length > 0 &&
    Object.keys(values.fillings).length === 0 &&
    !values.number &&
    !values.expiryDate;

  // Reading a file takes a while, and the user may have typed meanwhile.
  const take = (scanned: Scanned[]): unknown =>
    setValues(
      current =>
        scanned.reduce(
          (next, each) =>
            withScanned(next, {
              ...each,
              suggested: suggestionsFor(
                openFieldsOf(next, hasChosenCategory),
                each.suggested,
              ),
            }),
          current,
        ),
      true,
    );

  const readFiles = (drafts: ImportedFile[]): unknown => {
    const [draft] = drafts;
    const reading = translatedReading(combinedReading(draft.readings), locale);
    return hasValuesToReview(reading, openFields)
      ? navigation.present({
          screen: 'ScanReview',
          draft,
          reading,
          openFields,
          onAccept: scanned => take([scanned]),
        })
      : take([{draft, suggested: reading.suggestions}]);
  };

  return (
    <Section>
      {nothingRead && (
        <Banner announced kind="warning" text={t(messages.nothingRead)} />
      )}
      <AttachmentsField
        owner={{documentId}}
        title={values.title || t(fieldNames.scans)}
        onScan={() =>
          navigation.present({screen: 'Scan', openFields, onScanned: take})
        }
        onFilesAdded={readFiles}
        onDraftRemoved={path =>
          setValues(current =>
            withoutFillings(current, path, hasChosenCategory),
          )
        }
      />
    </Section>
  );
};
