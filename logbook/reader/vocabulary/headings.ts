import {CERTIFICATE} from './numberLabels';

/** Words by which a line names a document or a course. */
export const DOCUMENT_WORDS = `${CERTIFICATE}, sertifikat|certificato|certifikat|certyfikat|getuigschrift,
  licence|license|endorsement|testimonial|letter|report|record|statement|declaration|agreement|contract|book|pass,
  authorisation|authorization|clearance|visa|evisa|wiza|visum|visado|visto|виза,
  course|training|familiarisation|familiarization|awareness|workshop|seminar|examination|test,
  kurs|szkolenie|lehrgang|qualifikationsnachweis|teilnahmebescheinigung|cursus|opleiding|formation|curso|курс`;

/** Phrases that are none of the usual titles but still say what a page is. */
export const KIND_PHRASES = {
  stcw: `certificate of proficiency, endorsement attesting, visa attestant|reconnaissance,
    świadectwo przeszkolenia, befähigungsnachweis, certificado de suficiencia|especialidad`,
  medical:
    'medical examination|fitness, yellow fever, seediensttauglichkeit, reconocimiento médico',
  visa: 'visa|evisa|wiza|visum|visado|виза',
  seamansBook: 'seaman|seafarer passport, паспорт моряка',
  // Medicals and seaman's books cite the convention too, so it decides last.
  convention: 'stcw|пднв, certification and watchkeeping',
  statement: 'certify|certifies that',
  // Basic training for a kind of ship is not basic safety training.
  unknown: `${DOCUMENT_WORDS}, basic training for`,
};

/** A heading with no other words than these does not say what the document is for. */
export const GENERAL_WORDS = `${CERTIFICATE}, sertifikat|certificato|certifikat|getuigschrift|statement|record,
  completion|attendance|achievement|participation|proficiency|training|course|electronic|digital|e|stcw|in|for|a|and,
  przeszkolenia|ukończenia|ukończeniu|kursu|szkolenia|o|qualifikationsnachweis|teilnahmebescheinigung|deelname,
  formation|stage|réussite|aptitude|suficiencia|especialidad|asistencia|aprovechamiento|keterampilan`;

/** What the holder did. The name of the course comes next. */
export const COMPLETED = `completed|completing|attended|attending|passed|participated|undergone|awarded|qualified|graduated|met|finished|achieved|received|trained|assessed,
  successful completion, ukończył|ukończyła, w zakresie, am|dem|den|einem lehrgang|kurs|seminar, suivi|réussi,
  superado|completado|realizado, прошел|прошла`;

export const COURSE_LABELS = `course|training|programme|program|module|subject|title|qualification :,
  course|training|module title|name, name|title of course|training, kurs|szkolenie|lehrgang|cursus|formation|curso|курс :`;
