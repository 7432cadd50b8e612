import {type Day, plusDays} from '../../logbook/days';
import type {Contract} from '../../logbook/records/contract';
import {type ShipName, shipNamed} from './ships';
import {idOf, SAVED_AT} from './stamp';
import {times} from './times';

/** Hitches in one rank on one ship, with the usual days on board and at home after each. */
export type Posting = [
  rank: string,
  ship: ShipName,
  hitches: number,
  daysOnBoard: number,
  daysAtHome: number,
  monthlyWage: number,
];

export interface Service {
  /** The newest first. The seafarer is on board for the first one's last hitch. */
  postings: Posting[];
  hasNextContract?: boolean;
}

const DAYS_SINCE_SIGN_ON = 67;

/** A relief comes in a port, and so a few days early or late. */
const RELIEF_DELAYS = [0, 6, -4, 11, -7, 2, 9];

const contractFor = (
  [rank, ship, , , , monthlyWage]: Posting,
  signOn: Day,
  days: number,
  name: string,
): Contract => ({
  id: idOf(name),
  ...shipNamed(ship),
  rank,
  signOn,
  plannedEnd: plusDays(signOn, days),
  monthlyWage,
  paidStatus: 'unpaid',
  notes: '',
  deleted: false,
  updatedAt: SAVED_AT,
});

/** The newest first. A `scale` above 1 makes more and shorter hitches of the same years. */
export const sampleContracts = (
  {postings, hasNextContract}: Service,
  scale: number,
  today: Day,
): Contract[] => {
  const [present, ...earlier] = postings.flatMap(posting => {
    const [, , hitches] = posting;
    return times(hitches * scale, () => posting);
  });
  const [, , , presentDays, nextLeave, presentWage] = present;
  let signOn = plusDays(today, -DAYS_SINCE_SIGN_ON);

  const next = contractFor(
    present,
    plusDays(signOn, presentDays + nextLeave),
    presentDays,
    'next contract',
  );
  const ongoing: Contract = {
    ...contractFor(present, signOn, presentDays, 'present contract'),
    paidStatus: 'partial',
    amountPaid: presentWage,
  };
  const finished = earlier.map((posting, index): Contract => {
    const [, , , daysOnBoard, daysAtHome] = posting;
    const days = Math.round(
      (daysOnBoard + RELIEF_DELAYS[index % RELIEF_DELAYS.length]) / scale,
    );
    const signOff = plusDays(signOn, -Math.round(daysAtHome / scale));
    signOn = plusDays(signOff, -days);
    return {
      ...contractFor(posting, signOn, days, `contract ${index}`),
      signOff,
      paidStatus: 'paid',
    };
  });
  return [...(hasNextContract ? [next] : []), ongoing, ...finished];
};
