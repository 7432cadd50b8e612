import type {Day} from '../days';
import type {Contract} from '../records/contract';
import type {Licence} from '../records/preferences';
import {newestFirst} from './contracts';
import {recogniseRank} from './ranks';
import type {Department, Level} from './rankTable';

/** The ranks of a department whose service counts: all, cadets only, or a level and above. */
export type Capacity = 'any' | 'cadet' | 'officer' | 'senior';

export interface LicenceRequirement {
  months: number;
  as: Capacity;
  /** Gross tonnage on deck, and kW in the engine room. */
  leastSize?: number;
}

interface LicenceRule {
  regulation: string;
  department: 'deck' | 'engine';
  /** Any one route will do, and it needs all of its requirements. */
  routes: LicenceRequirement[][];
}

/** After the UK's MSN 1856, 1857, 1862 and 1863, and the United States' 46 CFR 11.305 to 11.329. */
export const LICENCE_RULES: Record<Licence, LicenceRule> = {
  deckOfficer: {
    regulation: 'II/1',
    department: 'deck',
    routes: [[{months: 12, as: 'cadet'}], [{months: 36, as: 'any'}]],
  },
  chiefMate: {
    regulation: 'II/2',
    department: 'deck',
    routes: [[{months: 12, as: 'officer'}]],
  },
  master: {
    regulation: 'II/2',
    department: 'deck',
    routes: [
      [{months: 36, as: 'officer'}],
      [
        {months: 24, as: 'officer'},
        {months: 12, as: 'senior'},
      ],
    ],
  },
  engineerOfficer: {
    regulation: 'III/1',
    department: 'engine',
    routes: [[{months: 12, as: 'cadet'}], [{months: 36, as: 'any'}]],
  },
  secondEngineer: {
    regulation: 'III/2',
    department: 'engine',
    routes: [[{months: 12, as: 'officer', leastSize: 750}]],
  },
  chiefEngineer: {
    regulation: 'III/2',
    department: 'engine',
    routes: [
      [{months: 36, as: 'officer', leastSize: 750}],
      [
        {months: 24, as: 'officer', leastSize: 750},
        {months: 12, as: 'senior', leastSize: 3000},
      ],
    ],
  },
  deckRating: {
    regulation: 'II/4',
    department: 'deck',
    routes: [[{months: 6, as: 'any'}]],
  },
  engineRating: {
    regulation: 'III/4',
    department: 'engine',
    routes: [[{months: 6, as: 'any'}]],
  },
  ableDeck: {
    regulation: 'II/5',
    department: 'deck',
    routes: [[{months: 18, as: 'any'}]],
  },
  ableEngine: {
    regulation: 'III/5',
    department: 'engine',
    routes: [[{months: 12, as: 'any'}]],
  },
};

const NEXT_STEPS: Partial<Record<Department, Partial<Record<Level, Licence>>>> =
  {
    deck: {
      cadet: 'deckOfficer',
      rating: 'deckRating',
      able: 'deckOfficer',
      officer: 'chiefMate',
      senior: 'master',
    },
    engine: {
      cadet: 'engineerOfficer',
      rating: 'engineRating',
      able: 'engineerOfficer',
      officer: 'secondEngineer',
      senior: 'chiefEngineer',
    },
  };

// A cadet may fill in as a rating, and is still training to be an officer.
const CAREER_ORDER: Level[] = [
  'rating',
  'able',
  'cadet',
  'officer',
  'senior',
  'head',
];

/** The next step from the higher of the profile's rank and the latest one sailed in. */
export const nextLicence = (
  profileRank: string,
  contracts: Contract[],
  today: Day,
): Licence | undefined => {
  const latest = newestFirst(contracts).find(
    ({signOn, rank}) => signOn <= today && recogniseRank(rank),
  );
  const [rank] = [latest?.rank ?? '', profileRank]
    .flatMap(text => recogniseRank(text) ?? [])
    .sort(
      (a, b) => CAREER_ORDER.indexOf(b.level) - CAREER_ORDER.indexOf(a.level),
    );
  return rank && NEXT_STEPS[rank.department]?.[rank.level];
};
