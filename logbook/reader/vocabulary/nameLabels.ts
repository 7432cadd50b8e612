const HOLDER =
  'holder|seafarer|seaman|bearer|applicant|candidate|participant|student|trainee|examinee|patient|mariner|donor';
const SOMEONE_ELSE = [
  'ship|vessel|company|employer|course|post|father|mother|spouse|kin|doctor|physician|practitioner|examiner',
  'instructor|master|official|officer|centre|center|clinic|institute|vaccine|duly|authorized|authorised|approved',
].join('|');

export const NAME_LABELS = {
  fullName: `
    full name, name in full, ${HOLDER} name, name of ${HOLDER}, full name of ${HOLDER},
    name|names and surname, surname and name|names, surname and given|first name|names,
    imię|imiona i nazwisko, nazwisko i imię|imiona, vor und nachname|zuname|familienname, name und vorname,
    name des inhabers, naam zeevarende|houder|deelnemer|cursist, volledige naam,
    nom et prénom|prénoms, nom du titulaire|marin, nombre y apellidos|apellido, apellidos y nombre|nombres,
    nombre completo|titular, фио, ф и о`,
  surname: `
    surname|surnames, family|last name, nazwisko, nachname|familienname, achternaam, nom de famille,
    apellido|apellidos, primer apellido, фамилия`,
  secondSurname: 'segundo apellido',
  givenNames: `
    given|first|other|christian name|names, forename|forenames, imię|imiona, vorname|vornamen, voornaam|voornamen,
    prénom|prénoms, nombres, имя`,
  middleName: 'middle name|names, patronymic, отчество',
  name: 'name, names, naam, nom, nombre',
  certifies: `
    certify|certifies|certified|confirm|confirms|confirmed|declare|attest that,
    issued|awarded|presented|granted to, zaświadcza się że, zaświadcza|zaświadczam|zaświadczamy że,
    bescheinigt|bestätigt dass, ausgestellt für, verklaard|verklaart dat, afgegeven|uitgereikt aan,
    certifie|certifions|atteste|attestons que, délivré|délivrée|décerné à,
    certifica|certifico|constar que, expedido|otorgado a, a favor, удостоверяется|подтверждает что`,
  holder: `${HOLDER}, posiadacz, inhaber|teilnehmer, houder|deelnemer|cursist, titulaire|stagiaire, titular|alumno, владелец`,
};

export type NameLabel = keyof typeof NAME_LABELS;

/** Labels of values that are not wanted. They show where a wanted one ends. */
export const OTHER_LABELS = `
  ${SOMEONE_ELSE} name, name of ${SOMEONE_ELSE}, issuing post name,
  nationality|citizenship|sex|gender|age|height|rank|capacity|position|signature|photo|type|class|authority|address,
  entries|remarks|code, country code, visa type, issuing authority|country|state|office,
  place|country|port of birth|issue|examination, issued by,
  obywatelstwo|płeć|podpis|stanowisko|pesel, miejsce urodzenia|wydania,
  staatsangehörigkeit|geschlecht|geburtsort|geburtsname|unterschrift|behörde,
  nationaliteit|geslacht|geboorteplaats|handtekening, nationalité|sexe|taille, lieu de naissance|délivrance,
  nombre d'entrées, nacionalidad|sexo|firma|dni, lugar de nacimiento|expedición, expedido por,
  гражданство|пол|подпись, место рождения|выдачи`;
