import type {Day} from '../days';
import type {ContractFields} from '../sea-time/contracts';

export const MAX_SHEET_MEGABYTES = 2;
export const MAX_SHEET_ROWS = 1000;

export const PARTICULARS = [
  'vesselName',
  'imo',
  'flag',
  'vesselType',
  'rank',
  'signOn',
  'signOff',
  'plannedEnd',
  'company',
  'grossTonnage',
  'deadweight',
  'engineType',
  'enginePowerKw',
] as const;

export const WAGES = [
  'currency',
  'monthlyWage',
  'dayRate',
  'totalPay',
  'paidStatus',
  'amountPaid',
] as const;

/** What a column can hold: a field of the contract, or one of the last two. */
export const COLUMN_FIELDS = [
  ...PARTICULARS,
  ...WAGES,
  'notes',
  // Sign-on and sign-off in one cell.
  'period',
  // Converted to kilowatts.
  'enginePowerHp',
] as const;
export type ColumnField = (typeof COLUMN_FIELDS)[number];

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface ReadOptions {
  /** For a file that does not prove its own. */
  dateOrder?: DateOrder;
  /** The user's changes, by column index. */
  columns?: Record<number, ColumnField | 'ignored'>;
  /** For rows that name none. */
  currency?: string;
}

export interface SheetColumn {
  /** 0 is column A. */
  index: number;
  /** Empty when the column has none. */
  heading: string;
  sample: string;
  field?: ColumnField;
  /** What else its cells hold, as the deadweight under "GT/DWT". */
  otherFields?: ColumnField[];
}

export type ProblemReason =
  /** No vessel, no sign-on, or no sign-off on a contract that must have ended. */
  | 'missing'
  | 'notADate'
  | 'impossibleYear'
  | 'beforeSignOn'
  | 'notANumber'
  /** It can be read in more than one way. */
  | 'ambiguous'
  /** No flag, IMO number, currency or paid status that we know. */
  | 'notRecognised'
  /** The row states its pay in another column too, and that one is kept. */
  | 'secondPay';

export interface SheetProblem {
  /** As the sheet numbers it. */
  row: number;
  field?: ColumnField;
  text: string;
  reason: ProblemReason;
  /** Otherwise the contract comes in without this value. */
  isRowSkipped: boolean;
}

export interface DateExample {
  text: string;
  dayFirst: Day;
  monthFirst: Day;
}

export interface SeaServiceSheet {
  contracts: ContractFields[];
  /** Until the order is given, `contracts` are read in the likelier one. */
  needsDateOrder: boolean;
  /** Present whenever the file does not prove its order, even once it is given. */
  dateExample?: DateExample;
  /** Some amount names no currency, and takes the one given, or else USD. */
  needsCurrency: boolean;
  columns: SheetColumn[];
  problems: SheetProblem[];
}

export type SpreadsheetErrorReason =
  | 'tooLarge'
  | 'tooManyRows'
  | 'oldCodePage'
  | 'password'
  /** Damaged, or another type of file. */
  | 'unreadable'
  | 'empty';

/** The file is refused whole. */
export class SpreadsheetError extends Error {
  readonly reason: SpreadsheetErrorReason;

  constructor(reason: SpreadsheetErrorReason) {
    super(`The spreadsheet was refused: ${reason}`);
    this.name = 'SpreadsheetError';
    this.reason = reason;
  }
}
