const NO = 'no|number|nr|num|numer|nummer|numéro|nro|номер';

/** What a page calls itself when it is not a passport, visa or book. */
export const CERTIFICATE = [
  'certificate|cert|document|doc|diploma|card|permit|credential|coc|cop|goc|cra',
  'świadectwo|świadectwa|dyplom|dyplomu|zaświadczenie|zaświadczenia|certyfikat|certyfikatu|dokumentu',
  'zeugnis|zeugnisses|befähigungszeugnis|befähigungsnachweis|bescheinigung|zertifikat|dokument|urkunde',
  'certificaat|verklaring|vaarbevoegdheidsbewijs|bewijs',
  'certificat|brevet|titre|attestation',
  'certificado|título|documento|tarjeta',
  'свидетельство|свидетельства|диплом|диплома|сертификат|сертификата|документа',
].join('|');

const ENDORSEMENT =
  'endorsement|potwierdzenie|potwierdzenia|vermerk|anerkennungsvermerk|refrendo|подтверждение';
const PASSPORT =
  'passport|paszport|paszportu|pass|reisepass|paspoort|passeport|pasaporte|паспорт|паспорта';
const LICENCE = 'licence|license|lic|licencia';
const VISA = 'visa|grant|foil|wiza|wizy|visum|visado|виза|визы';
const BOOK =
  'book|booklet|cdc|sirb|srb|sid|książeczka|książeczki|żeglarska|seefahrtbuch|monsterboekje|livret|libreta|книжка|книжки';
const APPROVAL =
  'approval|accreditation|uznanie|zulassung|erkenning|agrément|homologación';
const NOT_THE_DOCUMENT = [
  APPROVAL,
  'provider|personal|record|control|application|receipt|form|batch|lot|imo|official',
  'tel|phone|fax|indos|id|course|convention|entries|entrées|entradas|previous|former|replaces|national',
  'physician|doctor|practitioner|examiner|iso|9001|travel',
].join('|');

const numberOf = (subject: string): string =>
  `${subject} ${NO}, ${NO} ${subject}`;

export const NUMBER_LABELS = {
  endorsementNumber: numberOf(ENDORSEMENT),
  certificateNumber: `${numberOf(CERTIFICATE)},
    certificate id|ref|reference, certificate id|serial|ref|reference|registration ${NO},
    zeugnisnummer|zertifikatsnummer|bescheinigungsnummer|dokumentennummer|dokumentnummer|urkundennummer,
    certificaatnummer|documentnummer|diplomanummer`,
  passportNumber: `${numberOf(
    PASSPORT,
  )}, ${PASSPORT} :, passnummer|paspoortnummer`,
  visaNumber: `${numberOf(VISA)}, visumnummer`,
  bookNumber: `${numberOf(BOOK)}, ${NO} ${BOOK} żeglarskiej|marítima`,
  licenceNumber: numberOf(LICENCE),
  serialNumber: `${numberOf(
    'serial|seryjny|lfd|série',
  )}, seriennummer|serienummer`,
  referenceNumber: `${numberOf(
    'reference|ref|registration|reg|registro|report',
  )},
    our reference|ref, reference|ref|kenmerk|registratienummer|registriernummer`,
  number: NO,
  approvalNumber: `${numberOf(APPROVAL)}, ${APPROVAL} certificate ${NO}`,
  otherNumber: `${numberOf(NOT_THE_DOCUMENT)},
    ${NOT_THE_DOCUMENT} ${CERTIFICATE}|${LICENCE}|${BOOK}|${PASSPORT} ${NO}`,
};

export type NumberLabel = keyof typeof NUMBER_LABELS;
