import {type Day, inOrder} from '../days';
import type {Contract} from '../records/contract';
import {GROUP_KEYS, type Grouping} from './breakdown';
import {newestFirst} from './contracts';
import {daysIn} from './periods';
import {periodsAtSea, servedPeriod, totalSeaDays} from './seaDays';
import {isTankerFor, recogniseVesselType} from './vesselTypes';

const DAYS_IN_YEAR = 365.25;

/** The four figures that tanker and offshore employers ask for, in years with one decimal. */
export interface Experience {
  /** The latest contract that has begun. It names the present company, rank and type. */
  present: Contract;
  /** Calendar time, leave included. Absent when that contract names no company. */
  withCompany?: number;
  /** These three are time on board. */
  inRank: number;
  onType: number;
  onTankers: number;
}

const inYears = (days: number): number =>
  Math.round((10 * days) / DAYS_IN_YEAR) / 10;

/** Since the first sign-on after the last contract with another company. */
const daysWithCompany = (served: Contract[], today: Day): number => {
  const company = GROUP_KEYS.company(served[0]);
  const lastElsewhere = served.find(
    each => each.company && GROUP_KEYS.company(each) !== company,
  );
  const periods = periodsAtSea(
    served.filter(
      each =>
        GROUP_KEYS.company(each) === company &&
        inOrder(lastElsewhere?.signOn, each.signOn),
    ),
    today,
  );
  return daysIn({from: periods[0].from, to: periods[periods.length - 1].to});
};

export const experienceOf = (
  contracts: Contract[],
  today: Day,
): Experience | undefined => {
  const served = newestFirst(
    contracts.filter(contract => servedPeriod(contract, today)),
  );
  const present = served.at(0);
  if (!present) {
    return undefined;
  }
  const yearsOnBoard = (counts: (contract: Contract) => boolean): number =>
    inYears(totalSeaDays(served.filter(counts), today));
  const isLikePresent = (grouping: Grouping, contract: Contract): boolean =>
    GROUP_KEYS[grouping](contract) === GROUP_KEYS[grouping](present);
  const cargoes = recogniseVesselType(present.vesselType)?.cargoes;
  return {
    present,
    withCompany: present.company
      ? inYears(daysWithCompany(served, today))
      : undefined,
    inRank: yearsOnBoard(contract => isLikePresent('rank', contract)),
    onType: yearsOnBoard(contract =>
      cargoes
        ? isTankerFor(cargoes, contract.vesselType)
        : isLikePresent('vesselType', contract),
    ),
    onTankers: yearsOnBoard(({vesselType}) => isTankerFor([], vesselType)),
  };
};
