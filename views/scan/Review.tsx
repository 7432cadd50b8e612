import {type FC, useMemo} from 'react';
import {Thumbnails} from '../../components/attachments/Thumbnails';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {fieldNames} from '../../components/documents/messages';
import {scannedFieldRules} from '../../components/documents/rules';
import {Form} from '../../components/forms/Form';
import {FormScreen} from '../../components/forms/FormScreen';
import {TextField} from '../../components/forms/TextField';
import {Section} from '../../components/Section';
import {SpaceBetween} from '../../components/SpaceBetween';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {datesOnPage} from '../../logbook/reader/datesOnPage';
import type {Suggestions} from '../../logbook/reader/suggestFields';
import type {Scanned} from '../../services/navigator';
import {selectToday} from '../../store/session';
import {messages} from './messages';
import {ReviewedDate} from './ReviewedDate';

interface Props {
  scanned: Required<Scanned>;
  onAccept(scanned: Scanned): Promise<void>;
  onRetake(): void;
}

const NOTHING_READ: Suggestions = {
  holderName: '',
  number: '',
  issueDate: '',
  expiryDate: '',
};

export const Review: FC<Props> = ({
  scanned: {page, values},
  onAccept,
  onRetake,
}) => {
  const {t, language} = useLocale();
  const today = useSelect(selectToday);
  const dates = useMemo(() => datesOnPage(page.lines, today), [page, today]);

  // A field left empty here keeps whatever the form already has.
  const accept = (reviewed: Suggestions): Promise<void> =>
    onAccept({
      page,
      values: Object.fromEntries(
        Object.entries(reviewed).filter(([, value]) => value),
      ),
    });

  return (
    <Form
      initialValues={{...NOTHING_READ, ...values}}
      rules={scannedFieldRules}
      onSubmit={accept}>
      <FormScreen
        title={messages.reviewTitle}
        submitLabel={messages.use}
        startsChanged>
        <Section note={language === 'ru' ? t(messages.latinOnly) : undefined}>
          <Banner kind="info" text={t(messages.review)} />
          <Card>
            <TextField
              name="holderName"
              label={fieldNames.holderName}
              suggested
            />
            <TextField
              name="number"
              label={fieldNames.number}
              kind="code"
              suggested
            />
            <ReviewedDate
              name="issueDate"
              label={fieldNames.issueDate}
              dates={dates}
            />
            <ReviewedDate
              name="expiryDate"
              label={fieldNames.expiryDate}
              dates={dates}
            />
          </Card>
        </Section>
        <Card>
          <SpaceBetween>
            <Thumbnails
              paths={[page.path]}
              title={values.title ?? t(fieldNames.scans)}
            />
            <Button
              variant="plain"
              icon="camera"
              label={t(messages.retake)}
              onPress={onRetake}
            />
          </SpaceBetween>
        </Card>
      </FormScreen>
    </Form>
  );
};
