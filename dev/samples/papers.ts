import type {Paper} from './documents';

const OFFICE = 'Urząd Morski w Gdyni';
const SCHOOL = 'Baltic Maritime Training';
const CLINIC = 'Port Health Centre, Gdynia';
const GOVERNOR = 'Wojewoda Pomorski';
const US_EMBASSY = 'US Embassy, Warsaw';

// prettier-ignore
export const CADET_PAPERS: Paper[] = [
  ['stcw', 'Basic Safety Training VI/1', 'GDY-BS-20418/YYYY', OFFICE, 60, 1310],
  ['medical', 'Seafarer Medical Certificate I/9', '0392/YYYY', CLINIC, 24, 38, 'Book the examination two weeks ahead.'],
  ['passport', 'Passport', 'FK 2093174', GOVERNOR, 120, 2950],
  ['seamansBook', "Seaman's Book", '0241876', OFFICE, 120, 3170],
  ['stcw', 'Security Awareness VI/6', 'GDY-SA-11873/YYYY', OFFICE, 0, 505],
  ['stcw', 'Basic Oil and Chemical Tanker Training V/1-1', 'GDY-TB-04466/YYYY', OFFICE, 60, 1690],
];

// prettier-ignore
const SENIOR_OFFICER_PAPERS: Paper[] = [
  ['stcw', 'Basic Safety Training VI/1', 'GDY-BS-08841/YYYY', OFFICE, 60, 820],
  ['medical', 'Seafarer Medical Certificate I/9', '0217/YYYY', CLINIC, 24, 38, 'Book the examination two weeks ahead.'],
  ['passport', 'Passport', 'EM 4827103', GOVERNOR, 120, 1630],
  ['seamansBook', "Seaman's Book", '0198342', OFFICE, 120, 2760],
  ['visa', 'US C1/D Visa', 'R4827161', US_EMBASSY, 60, 205],
  ['visa', 'Australian Maritime Crew Visa', '0079512648830', 'Department of Home Affairs', 36, -12],
  ['stcw', 'GMDSS IV/2', 'GOC-31877', 'Urząd Komunikacji Elektronicznej', 60, 1415],
  ['stcw', 'Survival Craft and Rescue Boats VI/2', 'GDY-SC-05127/YYYY', OFFICE, 60, 823],
  ['stcw', 'Advanced Fire Fighting VI/3', 'GDY-AF-03962/YYYY', OFFICE, 60, 74],
  ['stcw', 'Medical First Aid VI/4', 'GDY-MF-04410/YYYY', OFFICE, 60, 826],
  ['stcw', 'Medical Care VI/4', 'GDY-MC-01583/YYYY', OFFICE, 60, 410],
  ['stcw', 'Ship Security Officer VI/5', 'GDY-SO-02209/YYYY', OFFICE, 0, 1490],
  ['stcw', 'Security Awareness VI/6', 'GDY-SA-07316/YYYY', OFFICE, 0, 4560],
  ['stcw', 'Designated Security Duties VI/6', 'GDY-SD-06054/YYYY', OFFICE, 0, 4556],
  ['stcw', 'ECDIS II/1', 'EC/0734/YYYY', SCHOOL, 0, 3790],
  ['stcw', 'Radar and ARPA, Management Level', 'RM/0288/YYYY', SCHOOL, 60, 395],
  ['stcw', 'Bridge Resource Management II/1', 'BR/0519/YYYY', SCHOOL, 60, 1120],
  ['stcw', 'Leadership and Managerial Skills II/2', 'LM/0342/YYYY', SCHOOL, 0, 1445],
  ['stcw', 'Dangerous Goods (HAZMAT)', 'GDY-HZ-02871/YYYY', OFFICE, 60, 960],
  ['medical', 'International Certificate of Vaccination', 'YF 118406', CLINIC, 0, 4490],
  ['medical', 'Drug and Alcohol Test', 'DA-77120', CLINIC, 12, 288],
  ['other', 'ECDIS Type-Specific: Furuno FMD', 'TS-48-20931', SCHOOL, 0, 1710],
  ['other', 'Ship Handling and Manoeuvring', 'SH/0126/YYYY', SCHOOL, 0, 640],
  ['other', 'Shipboard Safety Officer', 'SF/0457/YYYY', SCHOOL, 0, 1380],
  ['other', 'Ballast Water Management', 'BW/0193/YYYY', SCHOOL, 0, 1010],
];

// prettier-ignore
export const CHIEF_OFFICER_PAPERS: Paper[] = [
  ['stcw', 'Certificate of Competency, Chief Mate II/2', 'GDY-102-00731/YYYY', OFFICE, 60, 670],
  ...SENIOR_OFFICER_PAPERS,
  ['stcw', 'Flag State Endorsement I/10', 'NOR-E-2264180', 'Norwegian Maritime Authority', 48, 670],
  ['stcw', 'Flag State Endorsement I/10', 'MT-118274', 'Transport Malta', 58, 670],
  ['stcw', 'Basic Oil and Chemical Tanker Training V/1-1', 'GDY-TB-01938/YYYY', OFFICE, 60, 1065],
  ['stcw', 'Advanced Oil Tanker Training V/1-1', 'GDY-TO-00912/YYYY', OFFICE, 60, 1240],
  ['stcw', 'Advanced Chemical Tanker Training V/1-1', 'GDY-TC-00655/YYYY', OFFICE, 60, 610],
  ['other', 'Framo Cargo Pump Operation', 'CP/0081/YYYY', SCHOOL, 0, 1015],
  ['other', 'Crude Oil Washing and Inert Gas', 'CW/0240/YYYY', SCHOOL, 0, 2480],
  ['other', 'SIRE 2.0 Vetting Inspections', 'NT-0417', 'Nordvåg Tankers AS', 0, 820],
  ['other', 'Enclosed Space Entry and Rescue', 'NT-0562', 'Nordvåg Tankers AS', 36, 640],
];

// prettier-ignore
export const CHIEF_OFFICER_ARCHIVE: Paper[] = [
  ['stcw', 'Certificate of Competency, Officer of the Watch II/1', 'GDY-101-02954/YYYY', OFFICE, 60, -150],
  ['seamansBook', "Seaman's Book", '0112907', OFFICE, 120, -850],
];

const MASTER_COURSES = [
  'Cargo Securing and Lashing',
  'Container Stowage and Stability',
  'Cyber Security on Board',
  'Energy Efficiency Management',
  'Heavy Weather and Parametric Rolling',
  'Ice Navigation',
  'Incident Investigation',
  'ISM Internal Auditor',
  'Manned Model Ship Handling',
  'MARPOL Compliance',
  'Media Response',
  'MLC 2006 for Masters',
  'Mooring Safety',
  'Piracy Awareness',
  'Port State Control Inspections',
  'Reefer Cargo Care',
  'Risk Assessment',
  'Search and Rescue Coordination',
  'Train the Trainer',
  'US Vessel Response Plans',
  'Weather Routing',
];

// prettier-ignore
export const MASTER_PAPERS: Paper[] = [
  ['stcw', 'Certificate of Competency, Master II/2', 'GDY-103-00112/YYYY', OFFICE, 60, 1180],
  ...SENIOR_OFFICER_PAPERS,
  ['stcw', 'Flag State Endorsement I/10', 'PT-R-40981', 'DGRM, Portugal', 58, 1180],
  ['stcw', 'Flag State Endorsement I/10', 'LR-2298741', 'Liberia Maritime Authority', 57, 1180],
  ['stcw', 'Fast Rescue Boats VI/2', 'GDY-FR-00764/YYYY', OFFICE, 60, 830],
  ['stcw', 'Basic Polar Waters Training V/4', 'GDY-PW-00219/YYYY', OFFICE, 60, 540],
  ['stcw', 'Basic IGF Code Training V/3', 'GDY-IG-00347/YYYY', OFFICE, 60, 1500],
  ['stcw', 'Crowd Management V/2', 'CM/0611/YYYY', SCHOOL, 60, 300],
  ['stcw', 'Crisis Management and Human Behaviour V/2', 'CH/0408/YYYY', SCHOOL, 60, 302],
  ['seamansBook', "Seafarer's Record Book", '1174520', 'Liberia Maritime Authority', 60, 1090],
  ['visa', 'US B1/B2 Visa', 'P9034412', US_EMBASSY, 120, 1310],
  ['visa', 'Chinese Crew Visa', 'K6620871', 'Chinese Embassy, Warsaw', 24, 480],
  ['other', 'Pilotage Exemption, Gdańsk', 'ZP-041/YYYY', OFFICE, 24, 350],
  ['other', 'ECDIS Type-Specific: JRC JAN', 'TS-51-00874', SCHOOL, 0, 2230],
  ['other', 'Helicopter Underwater Escape Training', 'HU/0932/YYYY', SCHOOL, 48, 700],
  ...MASTER_COURSES.map((title, index): Paper =>
    ['other', title, `HR-${1043 + index * 187}`, 'Hansekai Reederei', 0, 240 + ((index * 757) % 4000)]),
];
