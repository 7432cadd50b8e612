import type {Licence} from '../../logbook/records/preferences';
import type {ProfileValues} from '../../logbook/records/profile';
import type {Service} from './contracts';
import type {Paper} from './documents';
import {
  CADET_PAPERS,
  CHIEF_OFFICER_ARCHIVE,
  CHIEF_OFFICER_PAPERS,
  MASTER_PAPERS,
} from './papers';

interface Seafarer extends Service {
  details: Partial<ProfileValues> & {fullName: string};
  ageInDays: number;
  papers: Paper[];
  archive?: Paper[];
  /** Service toward it counts from the day on which the first of the papers was issued. */
  nextLicence?: Licence;
}

const cadet: Seafarer = {
  details: {
    fullName: 'Zofia Łęcka',
    nationality: 'Polish',
    email: 'zofia.lecka@example.com',
    phone: '+48 000 000 000',
    nearestAirport: 'Gdańsk (GDN)',
    education: 'Gdynia Maritime University, Navigation, third year',
    spokenLanguages: 'Polish (native), English (B2)',
  },
  ageInDays: 7930,
  papers: CADET_PAPERS,
  postings: [['Deck Cadet', 'Amber Tern', 1, 180, 60, 650]],
};

const chiefOfficer: Seafarer = {
  nextLicence: 'master',
  details: {
    fullName: 'Paweł Żółciński',
    nationality: 'Polish',
    email: 'pawel@example.com',
    phone: '+48 000 000 000',
    nearestAirport: 'Gdańsk (GDN)',
    rankSought: 'Chief Officer',
    placeOfBirth: 'Gdynia, Poland',
    address: 'ul. Przykładowa 12/4\n81-000 Gdynia, Poland',
    nextOfKin: 'Marta Żółcińska (wife)\n+48 000 000 001',
    education: 'Gdynia Maritime University, BSc in Navigation',
    spokenLanguages: 'Polish (native), English (fluent), Norwegian (basic)',
    height: '183 cm',
    weight: '84 kg',
    coverallSize: 'L (52)',
    shoeSize: '44',
  },
  ageInDays: 12_660,
  papers: CHIEF_OFFICER_PAPERS,
  archive: CHIEF_OFFICER_ARCHIVE,
  hasNextContract: true,
  postings: [
    ['Chief Officer', 'Sørvåg Star', 3, 120, 105, 8900],
    ['Chief Officer', 'Sørvåg Sky', 2, 115, 110, 8400],
    ['Chief Officer', 'Sørvåg Spirit', 1, 110, 100, 7900],
    ['Second Officer', 'Sørvåg Spirit', 3, 115, 95, 4900],
    ['Second Officer', 'Northern Fulmar', 2, 120, 80, 4800],
    ['Second Officer', 'Northern Petrel', 3, 120, 80, 4600],
    ['Third Officer', 'Northern Skua', 3, 125, 75, 3700],
    ['Third Officer', 'Amber Tern', 2, 130, 75, 3200],
    ['Deck Cadet', 'Amber Tern', 1, 182, 150, 650],
    ['Deck Cadet', 'Amber Gannet', 1, 188, 70, 600],
  ],
};

const master: Seafarer = {
  details: {
    fullName: 'Andrzej Wiśniewski-Dąbrowa',
    nationality: 'Polish',
    email: 'a.wisniewski-dabrowa@example.com',
    phone: '+48 000 000 000',
    nearestAirport: 'Szczecin (SZZ)',
    placeOfBirth: 'Świnoujście, Poland',
    address: 'ul. Przykładowa 7\n70-000 Szczecin, Poland',
    nextOfKin: 'Ewa Wiśniewska (wife)\n+48 000 000 001',
    education: 'Maritime University of Szczecin, MSc in Navigation',
    spokenLanguages: 'Polish (native), English (fluent), German, Russian',
    coverallSize: 'XL (56)',
    shoeSize: '43',
  },
  ageInDays: 22_400,
  papers: MASTER_PAPERS,
  postings: [
    ['Master', 'Hansekai Horizon', 6, 150, 200, 10_800],
    ['Master', 'Hansekai Atlantic', 5, 160, 205, 10_100],
    ['Master', 'Hansekai Pacific', 5, 170, 200, 9400],
    ['Master', 'Hansekai Trader', 3, 180, 190, 8200],
    ['Chief Officer', 'Hansekai Trader', 2, 190, 190, 6100],
    ['Chief Officer', 'Cape Guillemot', 3, 210, 170, 3600],
    ['Chief Officer', 'Cape Kittiwake', 4, 220, 160, 3200],
    ['Second Officer', 'Cape Shearwater', 5, 240, 150, 1700],
    ['Third Officer', 'Powstaniec Kociewski', 4, 250, 150, 1100],
    ['Able Seaman', 'Ziemia Kaszubska', 1, 270, 170, 600],
    ['Deck Cadet', 'Ziemia Kaszubska', 2, 185, 180, 150],
  ],
};

/** Invented people. */
export const SEAFARERS = {cadet, chiefOfficer, master};
