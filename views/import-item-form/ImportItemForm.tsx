import {type FC, useMemo, useState} from 'react';
import {PagePane} from '../../components/attachments/PagePane';
import {DocumentFieldCards} from '../../components/documents/DocumentFieldCards';
import {documentRules} from '../../components/documents/rules';
import {
  documentFieldsOf,
  type DocumentFieldValues,
  documentValuesOf,
} from '../../components/documents/values';
import {Form} from '../../components/forms/Form';
import {FormScreen} from '../../components/forms/FormScreen';
import {useNavigation} from '../../helpers/useNavigation';
import {
  type ImportItem,
  joinItems,
  splitItem,
} from '../../logbook/import/items';
import {changedFields} from '../../logbook/records/content';
import type {ScreenParams} from '../../services/navigator';
import {messages} from './messages';
import {PageActions} from './PageActions';

export const ImportItemForm: FC<ScreenParams['ImportItemForm']> = ({
  item,
  others,
  context,
  onChange,
}) => {
  const navigation = useNavigation();
  const [place, setPlace] = useState(0);
  const issuers = useMemo(
    () => others.map(({fields}) => fields.issuer),
    [others],
  );

  const corrected = (values: DocumentFieldValues): ImportItem => {
    const fields = documentFieldsOf(values);
    return {
      ...item,
      fields,
      isChecked: true,
      corrections: {...item.corrections, ...changedFields(item.fields, fields)},
    };
  };

  const finish = (
    after: ImportItem[],
    joined: ImportItem[] = [],
  ): Promise<void> => {
    onChange([item, ...joined], after);
    return navigation.close();
  };

  return (
    <Form
      initialValues={documentValuesOf(item.fields)}
      rules={documentRules}
      onSubmit={values => finish([corrected(values)])}>
      <FormScreen
        title={messages.title}
        submitLabel={messages.done}
        header={
          <PagePane
            pages={item.pages}
            place={place}
            onTurn={setPlace}
            title={item.fields.title}
          />
        }>
        <DocumentFieldCards reading={item.reading} issuers={issuers} />
        <PageActions
          item={item}
          others={others}
          place={place}
          onSplit={(values, starts) =>
            finish(splitItem(corrected(values), starts, context))
          }
          onJoin={(values, other) =>
            finish([joinItems(corrected(values), other, context)], [other])
          }
          onRemove={() => finish([])}
        />
      </FormScreen>
    </Form>
  );
};
