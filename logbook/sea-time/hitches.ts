import type {Day} from '../days';
import type {Contract} from '../records/contract';
import {GROUP_KEYS} from './breakdown';
import {newestFirst, phaseOf} from './contracts';
import {byVessel} from './vessels';

/**
 * Runs of consecutive contracts in one rank on one ship, the newest first.
 * A planned contract is not service yet, so it stays by itself.
 */
export const joinHitches = (
  contracts: Contract[],
  today: Day,
): Contract[][] => {
  const vesselOf = new Map(
    byVessel(contracts).flatMap(vessel =>
      vessel.map(contract => [contract, vessel]),
    ),
  );
  const continues = (later: Contract, earlier: Contract): boolean =>
    phaseOf(later, today) !== 'planned' &&
    vesselOf.get(later) === vesselOf.get(earlier) &&
    GROUP_KEYS.rank(later) === GROUP_KEYS.rank(earlier);

  const runs: Contract[][] = [];
  for (const contract of newestFirst(contracts)) {
    const run = runs.at(-1);
    if (run && continues(run[0], contract)) {
      run.push(contract);
    } else {
      runs.push([contract]);
    }
  }
  return runs;
};
