import {v5 as namedUuid} from 'uuid';
import {type Day, plusDays, plusMonths} from '../../logbook/days';
import {usualTitles} from '../../logbook/documents/usualTitles';
import {attachmentPath, type Scan} from '../../logbook/records/attachment';
import type {Contract} from '../../logbook/records/contract';
import {
  CATEGORIES,
  type Category,
  type Document,
} from '../../logbook/records/document';
import type {Logbook} from '../../logbook/records/logbook';
import {blankProfile} from '../../logbook/records/profile';
import {ruleChanges} from '../../logbook/reminders/rules';
import {SHIPS} from './ships';
import {times} from './times';

export interface CareerSize {
  documents: number;
  contracts: number;
  scans: number;
}

export const CAREER_SIZES = {
  cadet: {documents: 6, contracts: 1, scans: 2},
  chiefOfficer: {documents: 45, contracts: 30, scans: 8},
  usual: {documents: 60, contracts: 40, scans: 80},
  tenfold: {documents: 600, contracts: 400, scans: 800},
} satisfies Record<string, CareerSize>;

const SAMPLE_NAME = 'Paweł Żółciński';

const SAVED_AT = '2026-01-01T09:00:00.000Z';

const RANKS = [
  'Deck Cadet',
  'Third Officer',
  'Second Officer',
  'Chief Officer',
];

const ISSUERS: Record<Category, string> = {
  stcw: 'Urząd Morski w Gdyni',
  medical: 'Port Health Centre, Gdańsk',
  passport: 'Wojewoda Pomorski',
  visa: 'Consulate in Warsaw',
  seamansBook: 'Urząd Morski w Gdyni',
  other: 'Maritime Training Centre',
};

/** The most common papers of every category come first. */
const PAPERS = CATEGORIES.flatMap(category =>
  usualTitles(category).map((title, index) => ({
    category,
    title,
    rarity: category === 'stcw' ? index / 4 : index,
  })),
).sort((a, b) => a.rarity - b.rarity);

const FIRST_DAYS_LEFT = [820, 38, 205, -12, 2400];

const idOf = (name: string): string => namedUuid(name, namedUuid.URL);

const sampleDocument = (index: number, today: Day): Document => {
  const {category, title} = PAPERS[index % PAPERS.length];
  const expiryDate = plusDays(
    today,
    FIRST_DAYS_LEFT[index] ?? 20 + ((index * 257) % 1750),
  );
  return {
    id: idOf(`document ${index}`),
    category,
    title,
    number: `PL-${40213 + index * 1187}`,
    holderName: SAMPLE_NAME,
    issuer: ISSUERS[category],
    issueDate: plusMonths(
      expiryDate,
      category === 'seamansBook' || category === 'passport' ? -120 : -60,
    ),
    expiryDate: index % 7 === 5 ? undefined : expiryDate,
    notes: index === 1 ? 'Book the examination two weeks ahead.' : '',
    archived: index % 20 === 19,
    deleted: false,
    createdAt: SAVED_AT,
    updatedAt: SAVED_AT,
  };
};

/** The first is ongoing, and each later one lies further back. */
const sampleContract = (index: number, count: number, today: Day): Contract => {
  const cycleDays = Math.min(200, Math.floor(14000 / count));
  const signOn = plusDays(today, -67 - index * cycleDays);
  const plannedEnd = plusDays(
    signOn,
    index === 0 ? 120 : Math.round(cycleDays * (0.45 + (index % 5) / 20)),
  );
  const seniority = Math.floor((RANKS.length * (count - 1 - index)) / count);
  return {
    id: idOf(`contract ${index}`),
    ...SHIPS[Math.floor(index / 2) % SHIPS.length],
    rank: RANKS[seniority],
    signOn,
    plannedEnd,
    signOff: index === 0 ? undefined : plannedEnd,
    currency: ['EUR', 'USD', 'USD', 'GBP'][index % 4],
    monthlyWage: 650 + seniority * 2750.5,
    paidStatus: index < 2 ? 'partial' : 'paid',
    amountPaid: index < 2 ? 9000 : undefined,
    notes: '',
    deleted: false,
    updatedAt: SAVED_AT,
  };
};

const sampleAttachment = (index: number, documents: Document[]): Scan => ({
  id: idOf(`scan ${index}`),
  documentId: documents[Math.floor(index / 2) % documents.length].id,
  filePath: attachmentPath(idOf(`scan ${index}`), 'image/jpeg'),
  width: 1240,
  height: 1754,
  deleted: false,
  createdAt: SAVED_AT,
  updatedAt: SAVED_AT,
});

/** An invented career, the same on every run. The caller makes its image files. */
export const sampleCareer = (size: CareerSize, today: Day): Logbook => {
  const documents = times(size.documents, index =>
    sampleDocument(index, today),
  );
  const contracts = times(size.contracts, index =>
    sampleContract(index, size.contracts, today),
  );
  return {
    profile: {
      ...blankProfile(),
      id: idOf('profile'),
      fullName: SAMPLE_NAME,
      nationality: 'Polish',
      rank: contracts[0].rank,
      dateOfBirth: '1988-05-14',
      email: 'pawel@example.com',
      phone: '+48 000 000 000',
      nearestAirport: 'Gdańsk (GDN)',
      availableFrom: plusMonths(today, 4),
      updatedAt: SAVED_AT,
    },
    documents,
    reminderRules: documents.flatMap(({id}) =>
      ruleChanges([], id, [90, 30, 7], new Date(SAVED_AT)),
    ),
    contracts,
    scans: times(size.scans, index => sampleAttachment(index, documents)),
  };
};
