import {type Day, plusDays, plusMonths} from '../days';
import type {Contract} from '../records/contract';
import type {CountingMethod} from '../records/preferences';
import {isAtLeast, recogniseRank} from './ranks';
import {type RouteProgress, routeProgress} from './requirements';
import {
  isTankerFor,
  recogniseVesselType,
  type TankerCargo,
} from './vesselTypes';

/** The two sea-service routes of the STCW Code, section A-I/11, and its tanker endorsements. */
const ROUTES: Record<
  'fiveYears' | 'sixMonths' | TankerCargo,
  {months: number; withinMonths: number; cargo?: TankerCargo}
> = {
  fiveYears: {months: 12, withinMonths: 60},
  sixMonths: {months: 3, withinMonths: 6},
  oil: {months: 3, withinMonths: 60, cargo: 'oil'},
  chemical: {months: 3, withinMonths: 60, cargo: 'chemical'},
  gas: {months: 3, withinMonths: 60, cargo: 'gas'},
};

export type RevalidationRouteName = keyof typeof ROUTES;

const isAsOfficer = (contract: Contract): boolean => {
  const rank = recogniseRank(contract.rank);
  return rank !== undefined && isAtLeast('officer', rank);
};

const countsFor = (
  route: RevalidationRouteName,
  contract: Contract,
): boolean => {
  const {cargo} = ROUTES[route];
  return (
    isAsOfficer(contract) &&
    (!cargo || isTankerFor([cargo], contract.vesselType))
  );
};

/** The routes for which the user has ever served: none for someone who has not sailed as an officer. */
export const revalidationRoutes = (
  contracts: Contract[],
  today: Day,
): RevalidationRouteName[] =>
  (Object.keys(ROUTES) as RevalidationRouteName[]).filter(route =>
    contracts.some(
      contract => contract.signOn <= today && countsFor(route, contract),
    ),
  );

export const revalidationProgress = (
  route: RevalidationRouteName,
  contracts: Contract[],
  method: CountingMethod,
  today: Day,
): RouteProgress => {
  const {months, withinMonths} = ROUTES[route];
  const from = plusDays(plusMonths(today, -withinMonths), 1);
  return routeProgress(
    [{months, counts: contract => countsFor(route, contract)}],
    contracts,
    method,
    {from, to: today},
  );
};

/** Service that counts toward nothing that goes by rank or ship type, because its text is not known. */
export const unrecognisedService = (
  contracts: Contract[],
  today: Day,
): Contract[] =>
  contracts.filter(
    ({signOn, rank, vesselType}) =>
      signOn <= today &&
      (!recogniseRank(rank) ||
        (vesselType !== '' && !recogniseVesselType(vesselType))),
  );
