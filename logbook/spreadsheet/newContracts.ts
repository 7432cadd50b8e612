import {groupBy} from '../groupBy';
import type {Contract} from '../records/contract';
import type {ContractFields} from '../sea-time/contracts';
import {plainWords} from '../text';

// M/V, MT, m.s., S/Y, т/х and the like, once their punctuation is gone.
const SHIP_PREFIX = /^(?:m ?[vtsyf]|s ?[svy]|[rf] ?v|т ?[хк]|м ?[вт]) /;

const bareName = (name: string): string =>
  plainWords(name).replace(SHIP_PREFIX, '').replaceAll(' ', '');

const isSameShip = (a: ContractFields, b: ContractFields): boolean =>
  (a.imo !== undefined && a.imo === b.imo) ||
  bareName(a.vesselName) === bareName(b.vesselName);

/** Leaves out each contract whose ship and sign-on are already here, or were read before it. */
export const newContracts = (
  read: ContractFields[],
  existing: Contract[],
): ContractFields[] => {
  const bySignOn = groupBy<ContractFields, string>(
    existing.filter(({deleted}) => !deleted),
    ({signOn}) => signOn,
  );
  const added: ContractFields[] = [];
  for (const contract of read) {
    const sameDay = bySignOn.get(contract.signOn) ?? [];
    if (!sameDay.some(other => isSameShip(contract, other))) {
      bySignOn.set(contract.signOn, [...sameDay, contract]);
      added.push(contract);
    }
  }
  return added;
};
