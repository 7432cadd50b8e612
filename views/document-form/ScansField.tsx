import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {AttachmentsField} from '../../components/attachments/AttachmentsField';
import {Banner} from '../../components/Banner';
import {fieldNames} from '../../components/documents/messages';
import {useIsChosen} from '../../components/forms/ChoiceField';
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
import {stillOpen} from '../scan/stillOpen';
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
  const {values, setFormikState} = useFormikContext<DocumentValues>();
  const hasChosenCategory = useIsChosen('category');
  const openFields = openFieldsOf(values, hasChosenCategory);
  const nothingRead =
    !documentId &&
    values.drafts.length > 0 &&
    Object.keys(values.fillings).length === 0 &&
    !values.number &&
    !values.expiryDate;

  // `setValues` would start from the last render, and undo a change to the drafts since.
  const update = (change: (current: DocumentValues) => DocumentValues): void =>
    setFormikState(state => ({
      ...state,
      values: change(state.values),
      errors: {},
    }));

  // Reading a file takes a while, and the user may have typed meanwhile.
  const take = (scanned: Scanned): void =>
    update(current =>
      withScanned(current, {
        ...scanned,
        suggested: suggestionsFor(
          openFieldsOf(current, hasChosenCategory),
          scanned.suggested,
        ),
      }),
    );

  const readFiles = (
    [draft, ...rest]: ImportedFile[],
    open = openFields,
  ): unknown => {
    const reading = translatedReading(combinedReading(draft.readings), locale);
    const accept = (scanned: Scanned): unknown => {
      take(scanned);
      return rest.length > 0 && readFiles(rest, stillOpen(open, [scanned]));
    };
    return hasValuesToReview(reading, open)
      ? navigation.present({
          screen: 'ScanReview',
          draft,
          reading,
          openFields: open,
          onAccept: accept,
        })
      : accept({draft, suggested: reading.suggestions});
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
          navigation.present({
            screen: 'Scan',
            openFields,
            onScanned: pages => pages.forEach(take),
          })
        }
        onFilesAdded={readFiles}
        onDraftRemoved={path =>
          update(current => withoutFillings(current, path, hasChosenCategory))
        }
      />
    </Section>
  );
};
