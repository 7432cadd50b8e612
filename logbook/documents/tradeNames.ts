import {memoised} from '../memoised';
import {plainWords} from '../text';

/** Each line has the names of one document: as it is printed, and as the trade says it. */
const TRADE_NAMES = {
  competency:
    'certificate of competency, certificate of competence, coc, master mariner, master unlimited, chief mate, officer of the watch, officer in charge, oow, oicnw, eoow, chief engineer, second engineer, merchant mariner credential, mmc, befähigungszeugnis, vaarbevoegdheidsbewijs, dyplom, brevet d aptitude, título de competencia, рабочий диплом',
  endorsement:
    'flag state endorsement, endorsement of recognition, certificate of equivalent competency, cec, coe, cor, fse',
  receipt: 'receipt of application, cra',
  basicSafety: 'basic safety, bst, bt, stcw 95',
  personalSurvival: 'personal survival, pst',
  firePrevention: 'fire prevention, fpff, basic fire fighting',
  elementaryFirstAid: 'elementary first aid, efa',
  personalSafety: 'personal safety and social, pssr',
  survivalCraft: 'survival craft, pscrb, psc, lifeboat, lifeboatman',
  fastRescue: 'fast rescue boats, fast rescue boat, frb, frc, pfrb',
  advancedFire: 'advanced fire fighting, advanced firefighting, aff',
  medicalFirstAid: 'medical first aid, mfa, mefa',
  medicalCare: 'medical care, meca, medicare',
  securityAwareness: 'security awareness, psa, ssa, isps awareness',
  securityDuties: 'designated security duties, dsd, pdsd, sdsd, stsdsd',
  securityOfficer: 'ship security officer, sso',
  radio: 'gmdss, general operator, goc, radio licence',
  radar: 'radar, arpa',
  ecdis: 'ecdis, electronic chart',
  bridgeResources:
    'bridge resource management, bridge team management, brm, btm',
  engineResources: 'engine room resource management, erm, errm',
  highVoltage: 'high voltage, hv',
  dangerousGoods: 'dangerous goods, hazmat, imdg',
  positioning: 'dynamic positioning, dp, dpo',
  deckRating: 'navigational watch rating, rfpnw, nwr',
  engineRating: 'engine room watch rating, rfpew, ewr',
  ableDeck: 'able seafarer deck, able seaman, ab',
  oilAndChemical: 'basic oil and chemical, btoc, octco, tanker familiarisation',
  basicGas: 'basic liquefied gas, btlgt',
  advancedOil: 'advanced oil, atot, tasco, dce oil',
  advancedChemical: 'advanced chemical, atct, chemco, dce chemical',
  advancedGas: 'advanced liquefied gas, atlgt, gasco, dce gas',
  medical:
    'medical certificate, medical fitness, eng1, eng 1, peme, świadectwo zdrowia, seediensttauglichkeitszeugnis, geneeskundige verklaring, certificat médical, aptitude médicale, certificado médico, медицинское свидетельство',
  vaccination:
    'vaccination, yellow fever, yellow book, yellow card, icv, szczepień, impfbescheinigung, vaccinatiebewijs, vacunación, вакцинации',
  drugTest:
    'drug and alcohol, d a test, drug, drugs, alcohol, alkohol, alkoholu, alkoholtest, alcool, алкоголь',
  seamansBook:
    'seaman s book, seamans book, discharge book, continuous discharge certificate, cdc, seafarer s record book, sirb, srb, książeczka żeglarska, seefahrtbuch, monsterboekje, livret professionnel maritime, libreta marítima, мореходная книжка',
  identity:
    'seafarer s identity document, sid, tożsamości marynarza, seeleute ausweis, identiteitsbewijs voor zeevarenden, identité des gens de mer, identidad de la gente de mar, личности моряка',
  crewVisa: 'maritime crew visa, mcv',
  agreement: 'employment agreement, sea agreement',
  offshoreSafety: 'bosiet, foet, basic offshore safety',
  helicopter: 'helicopter underwater escape, huet',
  twic: 'transportation worker identification, twic',
};

type TradeName = keyof typeof TRADE_NAMES;

const namesOf = memoised((key: TradeName) =>
  TRADE_NAMES[key].split(',').map(plainWords),
);

const KEYS = Object.keys(TRADE_NAMES) as TradeName[];

const patternOf = memoised(
  (key: TradeName) => new RegExp(` (${namesOf(key).join('|')}) `),
);

const keysIn = memoised((title: string): TradeName[] => {
  const words = ` ${plainWords(title)} `;
  return KEYS.filter(key => patternOf(key).test(words));
});

/** Every name of the document with this title, in plain words. */
export const tradeNamesOf = (title: string): string[] =>
  keysIn(title).flatMap(namesOf);

/** A radio operator's certificate calls itself one too, but is not the licence. */
export const isCertificateOfCompetency = (title: string): boolean =>
  keysIn(title).includes('competency') && !keysIn(title).includes('radio');

/** These are kept under Medical too, but do not say that their holder is fit. */
export const isVaccinationOrDrugTest = (title: string): boolean => {
  const keys = keysIn(title);
  return (
    !keys.includes('medical') &&
    (keys.includes('vaccination') || keys.includes('drugTest'))
  );
};
