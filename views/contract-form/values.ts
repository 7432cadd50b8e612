import type {AttachmentChanges} from '../../logbook/attachments/edits';
import {asDay} from '../../logbook/days';
import {changedFields} from '../../logbook/records/content';
import {
  type Contract,
  type PaidStatus,
  PAY_BASES,
  type PayBasis,
} from '../../logbook/records/contract';
import {readAmount, writeAmount} from '../../logbook/sea-time/amounts';
import type {ContractFields} from '../../logbook/sea-time/contracts';
import {
  minorUnitDigits,
  USUAL_CURRENCY,
} from '../../logbook/sea-time/currencies';
import {payBasisOf} from '../../logbook/sea-time/earnings';
import {bareImo} from '../../logbook/sea-time/imo';

/** Every field as text, empty when it is not set. `pay` is the amount of the chosen basis. */
export type ContractValues = Record<
  Exclude<keyof ContractFields, PayBasis> | 'pay',
  string
> &
  AttachmentChanges & {paidStatus: PaidStatus; payBasis: PayBasis};

/** What stays the same from one contract on a ship to the next. */
export const SHIP_FIELDS = [
  'imo',
  'flag',
  'vesselType',
  'company',
  'grossTonnage',
  'deadweight',
  'engineType',
  'enginePowerKw',
] as const;

export const MEASURE_DECIMALS = 2;

export const valuesOf = (
  contract: Partial<Contract>,
  decimalMark: string,
): ContractValues => {
  const text = (amount?: number): string =>
    amount === undefined ? '' : writeAmount(amount, decimalMark);
  const payBasis = payBasisOf(contract) ?? 'monthlyWage';
  return {
    vesselName: contract.vesselName ?? '',
    imo: contract.imo ?? '',
    flag: contract.flag ?? '',
    vesselType: contract.vesselType ?? '',
    rank: contract.rank ?? '',
    signOn: contract.signOn ?? '',
    plannedEnd: contract.plannedEnd ?? '',
    signOff: contract.signOff ?? '',
    currency: contract.currency ?? USUAL_CURRENCY,
    payBasis,
    pay: text(contract[payBasis]),
    paidStatus: contract.paidStatus ?? 'unpaid',
    amountPaid: text(contract.amountPaid),
    company: contract.company ?? '',
    grossTonnage: text(contract.grossTonnage),
    deadweight: text(contract.deadweight),
    engineType: contract.engineType ?? '',
    enginePowerKw: text(contract.enginePowerKw),
    notes: contract.notes ?? '',
    drafts: [],
    removedAttachmentIds: [],
  };
};

/** The next hitch: the same ship, rank and pay. */
export const repeatOf = (contract: Contract): Partial<Contract> => ({
  ...contract,
  signOn: undefined,
  signOff: undefined,
  plannedEnd: undefined,
  paidStatus: undefined,
  amountPaid: undefined,
  notes: undefined,
});

export const fieldsOf = (values: ContractValues): ContractFields => {
  const {currency, paidStatus} = values;
  const money = (typed: string): number | undefined =>
    readAmount(typed, minorUnitDigits(currency)).amount;
  const measure = (typed: string): number | undefined =>
    readAmount(typed, MEASURE_DECIMALS).amount;
  const payAs = (basis: PayBasis): number | undefined =>
    basis === values.payBasis ? money(values.pay) : undefined;
  return {
    vesselName: values.vesselName,
    flag: values.flag,
    vesselType: values.vesselType,
    rank: values.rank,
    signOn: values.signOn,
    currency,
    paidStatus,
    company: values.company,
    engineType: values.engineType,
    notes: values.notes,
    imo: bareImo(values.imo) || undefined,
    plannedEnd: asDay(values.plannedEnd),
    signOff: asDay(values.signOff),
    monthlyWage: payAs('monthlyWage'),
    dayRate: payAs('dayRate'),
    totalPay: payAs('totalPay'),
    amountPaid: paidStatus === 'unpaid' ? undefined : money(values.amountPaid),
    grossTonnage: measure(values.grossTonnage),
    deadweight: measure(values.deadweight),
    enginePowerKw: measure(values.enginePowerKw),
  };
};

/** What the user changed. The three ways of stating pay are one field in the form, so they change together. */
export const changesOf = (
  before: ContractValues,
  after: ContractValues,
): Partial<ContractFields> => {
  const fields = fieldsOf(after);
  const {monthlyWage, dayRate, totalPay} = fields;
  const changes = changedFields(fieldsOf(before), fields);
  return PAY_BASES.some(basis => basis in changes)
    ? {...changes, monthlyWage, dayRate, totalPay}
    : changes;
};
