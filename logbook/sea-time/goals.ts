import {type Day, inOrder, plusDays} from '../days';
import type {Contract} from '../records/contract';
import type {CountingMethod, Goal, Licence} from '../records/preferences';
import {bookedPeriod} from './contracts';
import {
  type Capacity,
  LICENCE_RULES,
  type LicenceRequirement,
} from './licences';
import {ALL_TIME} from './periods';
import {isAtLeast, recogniseRank} from './ranks';
import type {Rank} from './rankTable';
import {type RouteProgress, routeProgress} from './requirements';

/** The licence's routes, with the user's own months and least size in place of the usual ones. */
const routesOf = ({
  licence,
  months,
  leastSize,
}: Goal): LicenceRequirement[][] => {
  const {routes} = LICENCE_RULES[licence];
  return routes.map(route =>
    route.map(requirement => ({
      as: requirement.as,
      months:
        months?.[routes.flat().indexOf(requirement)] ?? requirement.months,
      leastSize: leastSize ?? requirement.leastSize,
    })),
  );
};

/** From the best. The first two count. */
const VERDICTS = [
  'counts',
  'sizeNotStated',
  'tooSmall',
  'otherRank',
  'unknownRank',
  'tooEarly',
] as const;
export type Verdict = (typeof VERDICTS)[number];

export const isCounted = (verdict: Verdict): boolean =>
  verdict === 'counts' || verdict === 'sizeNotStated';

const servesAs = (capacity: Capacity, rank: Rank): boolean =>
  capacity === 'any' ||
  (capacity === 'cadet' ? rank.level === 'cadet' : isAtLeast(capacity, rank));

const verdictUnder = (
  {as, leastSize}: LicenceRequirement,
  licence: Licence,
  contract: Contract,
): Verdict => {
  const {department} = LICENCE_RULES[licence];
  const rank = recogniseRank(contract.rank);
  if (!rank) {
    return 'unknownRank';
  }
  if (rank.department !== department || !servesAs(as, rank)) {
    return 'otherRank';
  }
  const size =
    department === 'deck' ? contract.grossTonnage : contract.enginePowerKw;
  if (!leastSize) {
    return 'counts';
  }
  if (!size) {
    return 'sizeNotStated';
  }
  return size >= leastSize ? 'counts' : 'tooSmall';
};

/** Whether the contract counts toward a route of the goal and, if not, why. */
export const verdictOn = (
  contract: Contract,
  {licence, since}: Goal,
  route: LicenceRequirement[],
): Verdict => {
  const verdicts = inOrder(since, contract.signOff)
    ? route.map(requirement => verdictUnder(requirement, licence, contract))
    : [];
  return VERDICTS.find(verdict => verdicts.includes(verdict)) ?? 'tooEarly';
};

const progressAlong = (
  route: LicenceRequirement[],
  {licence, since = ALL_TIME.from}: Goal,
  contracts: Contract[],
  method: CountingMethod,
  today: Day,
): RouteProgress =>
  routeProgress(
    route.map(requirement => ({
      months: requirement.months,
      counts: contract =>
        isCounted(verdictUnder(requirement, licence, contract)),
    })),
    contracts,
    method,
    {from: since, to: today},
  );

export interface GoalProgress extends RouteProgress {
  route: LicenceRequirement[];
}

/** For each of the goal's routes, the nearest first. */
export const progressByRoute = (
  goal: Goal,
  contracts: Contract[],
  method: CountingMethod,
  today: Day,
): GoalProgress[] =>
  routesOf(goal)
    .map(route => ({
      ...progressAlong(route, goal, contracts, method, today),
      route,
    }))
    .sort((a, b) => a.toGo.months - b.toGo.months || a.toGo.days - b.toGo.days);

/** By the nearest route. */
export const goalProgress = (
  goal: Goal,
  contracts: Contract[],
  method: CountingMethod,
  today: Day,
): GoalProgress => progressByRoute(goal, contracts, method, today)[0];

// Beyond any date that the contract form takes.
const FORECAST_DAYS = 2000;

/** The day on which the current and planned contracts reach a goal that is not met yet, if they do. */
export const goalReachedOn = (
  goal: Goal,
  contracts: Contract[],
  method: CountingMethod,
  today: Day,
): Day | undefined => {
  const booked = contracts.map(contract =>
    contract.signOff
      ? contract
      : {...contract, signOff: bookedPeriod(contract, today).to},
  );
  const isMetAfter = (days: number): boolean =>
    goalProgress(goal, booked, method, plusDays(today, days)).isMet;
  let tooSoon = 0;
  let enough = FORECAST_DAYS;
  if (!isMetAfter(enough)) {
    return undefined;
  }
  while (enough - tooSoon > 1) {
    const middle = Math.floor((tooSoon + enough) / 2);
    if (isMetAfter(middle)) {
      enough = middle;
    } else {
      tooSoon = middle;
    }
  }
  return plusDays(today, enough);
};
