import {type Day, daysBetween} from '../days';
import type {Contract} from '../records/contract';
import {compareText, fold} from '../text';
import {daysIn, overlapOf, type Period} from './periods';

/** What the user types about a contract. */
export type ContractFields = Omit<Contract, 'id' | 'updatedAt' | 'deleted'>;

type ContractDates = Pick<Contract, 'signOn' | 'signOff' | 'plannedEnd'>;

type Phase = 'planned' | 'ongoing' | 'finished';

// The Maritime Labour Convention allows less than twelve months on board.
const LONGEST_CONTRACT_DAYS = 365;

export const phaseOf = (
  {signOn, signOff}: ContractDates,
  today: Day,
): Phase => {
  if (signOn > today) {
    return 'planned';
  }
  return signOff && signOff <= today ? 'finished' : 'ongoing';
};

/** Still open past its planned end: the sign-off may have been forgotten. */
export const isOverdue = (
  {signOff, plannedEnd}: Partial<ContractDates>,
  today: Day,
): boolean => !signOff && plannedEnd !== undefined && plannedEnd < today;

/** An open contract that is overdue, that a later one has followed, or that has no end and is too long to be true. */
export const forgottenSignOff = (
  contracts: Contract[],
  today: Day,
): Contract | undefined =>
  contracts.find(
    contract =>
      !contract.signOff &&
      (isOverdue(contract, today) ||
        (!contract.plannedEnd &&
          daysBetween(contract.signOn, today) > LONGEST_CONTRACT_DAYS) ||
        contracts.some(
          ({signOn}) => contract.signOn < signOn && signOn <= today,
        )),
  );

/** A sign-off that lies ahead takes the place of the planned end. */
export const expectedEnd = ({
  signOff,
  plannedEnd,
}: ContractDates): Day | undefined => signOff ?? plannedEnd;

export const progressPercent = (
  contract: ContractDates,
  today: Day,
): number | undefined => {
  const {signOn} = contract;
  const end = expectedEnd(contract);
  if (!end || end < signOn || phaseOf(contract, today) !== 'ongoing') {
    return undefined;
  }
  const share = daysBetween(signOn, today) / daysIn({from: signOn, to: end});
  return Math.min(100, Math.round(share * 100));
};

/** Of an ongoing contract whose end is still ahead. */
export const daysLeftOf = (
  contract: ContractDates,
  today: Day,
): number | undefined => {
  const end = expectedEnd(contract);
  return end && end >= today && phaseOf(contract, today) === 'ongoing'
    ? daysBetween(today, end)
    : undefined;
};

/** The contract that the user is on or, while ashore, the next one. */
export const presentContract = (
  contracts: Contract[],
  today: Day,
): Contract | undefined => {
  const open = newestFirst(
    contracts.filter(contract => phaseOf(contract, today) !== 'finished'),
  );
  return (
    open.find(contract => phaseOf(contract, today) === 'ongoing') ?? open.at(-1)
  );
};

/** The days that a contract has taken or is expected to take. */
export const bookedPeriod = (
  {signOn, signOff, plannedEnd}: ContractDates,
  today: Day,
): Period => {
  const end = plannedEnd ?? signOn;
  return {
    from: signOn,
    to: signOff ?? (end > today ? end : today),
  };
};

export const contractsWithin = (
  contracts: Contract[],
  period: Period,
  today: Day,
): Contract[] =>
  contracts.filter(contract =>
    overlapOf(bookedPeriod(contract, today), period),
  );

export const newestFirst = (contracts: Contract[]): Contract[] =>
  [...contracts].sort((a, b) => compareText(b.signOn, a.signOn));

/** The latest contract on each ship, the latest ship first. */
export const shipsSailed = (contracts: Contract[]): Contract[] => {
  const byName = new Map<string, Contract>();
  for (const contract of newestFirst(contracts)) {
    const name = fold(contract.vesselName);
    byName.set(name, byName.get(name) ?? contract);
  }
  return [...byName.values()];
};
