import {type FC, useState} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Form} from '../../components/forms/Form';
import {SubmitButton} from '../../components/forms/SubmitButton';
import {TextField} from '../../components/forms/TextField';
import {common} from '../../components/messages';
import {ScrollScreen} from '../../components/Screen';
import {useLocale} from '../../helpers/locale';
import {useSelect, useSnapshot, useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useTopBar} from '../../helpers/useTopBar';
import {utf8Of} from '../../logbook/bytes';
import {USUAL_CURRENCY} from '../../logbook/sea-time/currencies';
import {
  MAX_SHEET_MEGABYTES,
  MAX_SHEET_ROWS,
  type ReadOptions,
  type SeaServiceSheet,
  SpreadsheetError,
  type SpreadsheetErrorReason,
} from '../../logbook/spreadsheet/types';
import {selectContracts} from '../../store/logbook';
import {selectToday} from '../../store/session';
import {loadSheetReader, pickSpreadsheet} from '../../store/spreadsheets';
import {messages, sheetErrors} from './messages';
import {SheetPreview} from './SheetPreview';

export const ImportContracts: FC = () => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const today = useSelect(selectToday);
  const currency = useSnapshot(
    state => selectContracts(state).at(0)?.currency ?? USUAL_CURRENCY,
  );
  const [read, setRead] = useState<{
    base64: string;
    options: ReadOptions;
    sheet: SeaServiceSheet;
  }>();
  const [errorReason, setErrorReason] = useState<SpreadsheetErrorReason>();
  useTopBar({
    title: t(messages.title),
    left: {label: t(common.cancel), onPress: navigation.close},
  });

  const readSheet = async (
    source: string | Promise<string | undefined>,
    options: ReadOptions = {currency},
  ): Promise<void> => {
    setErrorReason(undefined);
    try {
      const base64 = await source;
      if (base64 !== undefined) {
        setRead({
          base64,
          options,
          sheet: (await loadSheetReader())(base64, today, options),
        });
      }
    } catch (error) {
      if (!(error instanceof SpreadsheetError)) {
        throw error;
      }
      setErrorReason(error.reason);
    }
  };

  if (read) {
    return (
      <SheetPreview
        sheet={read.sheet}
        options={read.options}
        onChange={changes =>
          readSheet(read.base64, {...read.options, ...changes})
        }
        onStartAgain={() => setRead(undefined)}
      />
    );
  }
  return (
    <ScrollScreen>
      {errorReason && (
        <Banner
          kind="error"
          title={t(messages.refused)}
          text={t(sheetErrors[errorReason], {
            megabytes: MAX_SHEET_MEGABYTES,
            rows: MAX_SHEET_ROWS,
          })}
        />
      )}
      <EmptyState
        icon="table"
        title={t(messages.introTitle)}
        text={t(messages.intro)}>
        <Button
          icon="folder-open"
          label={t(messages.chooseFile)}
          onPress={() => readSheet(dispatch(pickSpreadsheet()))}
        />
      </EmptyState>
      <Form
        initialValues={{rows: ''}}
        onSubmit={({rows}) => readSheet(btoa(utf8Of(rows)))}>
        <Card>
          <TextField name="rows" label={messages.pasted} kind="pasted" />
          <SubmitButton variant="secondary" label={t(messages.readPasted)} />
        </Card>
      </Form>
    </ScrollScreen>
  );
};
