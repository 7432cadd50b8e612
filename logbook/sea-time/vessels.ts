import {groupBy} from '../groupBy';
import {memoised} from '../memoised';
import type {Contract} from '../records/contract';
import {plainWords} from '../text';
import {newestFirst} from './contracts';

const nameKeyOf = memoised(plainWords);

/**
 * Each ship's contracts, the latest ship and contract first. A ship keeps her
 * IMO number when she is renamed. A contract without one goes by her name.
 */
export const byVessel = (contracts: Contract[]): Contract[][] => {
  const sorted = newestFirst(contracts);
  const numbered = groupBy(
    sorted.filter(({imo}) => imo),
    ({vesselName}) => nameKeyOf(vesselName),
  );
  const vessels = groupBy(sorted, ({imo, vesselName}) => {
    const name = nameKeyOf(vesselName);
    return imo ?? numbered.get(name)?.[0].imo ?? name;
  });
  return [...vessels.values()];
};

/** The names in one ship's contracts, each once, in the contracts' order. */
export const vesselNames = (contracts: Contract[]): string[] =>
  [...groupBy(contracts, ({vesselName}) => nameKeyOf(vesselName)).values()].map(
    ([{vesselName}]) => vesselName,
  );
