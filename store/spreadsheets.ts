import {sectionNames} from '../i18n/messages';
import {MEGABYTE} from '../logbook/records/size';
import {readSeaService} from '../logbook/spreadsheet/readSeaService';
import {
  MAX_SHEET_MEGABYTES,
  SpreadsheetError,
} from '../logbook/spreadsheet/types';
import {makeSharePath, withWorkFolder} from './folders';
import {selectContracts, selectLocale, selectProfile} from './logbook';
import {selectToday} from './session';
import {shareFiles} from './share';
import type {Thunk} from './types';

const XLSX_MIME =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export type SheetReader = typeof readSeaService;

// The workbook library is large, so launch does not load it.
export const loadSheetReader = async (): Promise<SheetReader> =>
  (await import('../logbook/spreadsheet/readSeaService')).readSeaService;

/** Resolves with the chosen file in base64, or with nothing when the user cancels. */
export const pickSpreadsheet =
  (): Thunk<Promise<string | undefined>> =>
  (_dispatch, _getState, {filePicker, files}) =>
    withWorkFolder(files, async folder => {
      const path = `${folder}/sheet`;
      if (!(await filePicker.pickInto(path))) {
        return undefined;
      }
      if ((await files.sizeOf(path)) > MAX_SHEET_MEGABYTES * MEGABYTE) {
        throw new SpreadsheetError('tooLarge');
      }
      return files.readBase64(path);
    });

export const shareSeaService =
  (withWages: boolean): Thunk =>
  async (dispatch, getState, {files}) => {
    const {seaServiceSheet} = await import(
      '../report/spreadsheet/seaServiceSheet'
    );
    const state = getState();
    const locale = selectLocale(state);
    const path = await makeSharePath(
      files,
      `${selectProfile(state).fullName} - ${locale.t(sectionNames.seaService)}`,
      'xlsx',
    );
    await files.writeBase64(
      path,
      seaServiceSheet(selectContracts(state), locale, {
        withWages,
        today: selectToday(state),
      }),
    );
    await dispatch(shareFiles([path], XLSX_MIME));
  };
