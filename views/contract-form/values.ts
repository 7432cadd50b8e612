import type {Contract, PaidStatus} from '../../logbook/records/contract';
import {readAmount, writeAmount} from '../../logbook/sea-time/amounts';
import type {ContractFields} from '../../logbook/sea-time/contracts';
import {minorUnitDigits} from '../../logbook/sea-time/currencies';
import {bareImo} from '../../logbook/sea-time/imo';

/** Every field as text, empty when it is not set. */
export type ContractValues = Record<keyof ContractFields, string> & {
  paidStatus: PaidStatus;
};

/** What stays the same from one contract on a ship to the next. */
export const SHIP_FIELDS = [
  'vesselName',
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

const USUAL_CURRENCY = 'USD';

export const valuesOf = (
  contract: Partial<Contract>,
  decimalMark: string,
): ContractValues => {
  const text = (amount?: number): string =>
    amount === undefined ? '' : writeAmount(amount, decimalMark);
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
    monthlyWage: text(contract.monthlyWage),
    paidStatus: contract.paidStatus ?? 'unpaid',
    amountPaid: text(contract.amountPaid),
    company: contract.company ?? '',
    grossTonnage: text(contract.grossTonnage),
    deadweight: text(contract.deadweight),
    engineType: contract.engineType ?? '',
    enginePowerKw: text(contract.enginePowerKw),
    notes: contract.notes ?? '',
  };
};

export const fieldsOf = (values: ContractValues): ContractFields => {
  const money = (typed: string): number | undefined =>
    readAmount(typed, minorUnitDigits(values.currency)).amount;
  const measure = (typed: string): number | undefined =>
    readAmount(typed, MEASURE_DECIMALS).amount;
  return {
    ...values,
    imo: bareImo(values.imo) || undefined,
    plannedEnd: values.plannedEnd || undefined,
    signOff: values.signOff || undefined,
    monthlyWage: money(values.monthlyWage),
    amountPaid:
      values.paidStatus === 'partial' ? money(values.amountPaid) : undefined,
    grossTonnage: measure(values.grossTonnage),
    deadweight: measure(values.deadweight),
    enginePowerKw: measure(values.enginePowerKw),
  };
};
