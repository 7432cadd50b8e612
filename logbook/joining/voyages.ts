import {type Day, lastDayOfMonths} from '../days';
import type {Contract} from '../records/contract';
import type {Document} from '../records/document';
import {
  bookedPeriod,
  expectedEnd,
  isOverdue,
  newestFirst,
  phaseOf,
} from '../sea-time/contracts';
import type {Period} from '../sea-time/periods';
import {shortfallsFor} from './check';

export interface Voyage extends Period {
  contractId: string;
  vesselName: string;
}

/** The planned and ongoing contracts whose end is known and still ahead, the nearest first. */
export const voyagesAhead = (contracts: Contract[], today: Day): Voyage[] =>
  newestFirst(
    contracts.filter(
      contract =>
        phaseOf(contract, today) !== 'finished' &&
        expectedEnd(contract) &&
        !isOverdue(contract, today),
    ),
  )
    .reverse()
    .map(contract => ({
      ...bookedPeriod(contract, today),
      contractId: contract.id,
      vesselName: contract.vesselName,
    }));

/** The nearest voyage that some document will not last or, if all do, the farthest. */
export const outlookFor = (
  documents: Document[],
  contracts: Contract[],
  today: Day,
): {voyage: Voyage; shortfalls: number} | undefined => {
  const outlooks = voyagesAhead(contracts, today).map(voyage => ({
    voyage,
    shortfalls: shortfallsFor(documents, voyage).length,
  }));
  return outlooks.find(({shortfalls}) => shortfalls > 0) ?? outlooks.at(-1);
};

export const offeredVoyage = (joining: Day, months: number): Period => ({
  from: joining,
  to: lastDayOfMonths(joining, months),
});
