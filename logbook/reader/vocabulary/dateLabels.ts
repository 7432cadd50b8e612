// In each entry: English, Polish, German, Dutch, French, Spanish, Russian.
export const DATE_LABELS = {
  issued: `
    date of issue|issuance|issuing|issued|iss|grant|revalidation|renewal|reissue|approval|certification|award,
    issue|issuance|issuing|issued|iss|grant|revalidation|reissue|certificate date,
    date and place of issue, date place of issue, issued|reissued|revalidated|renewed|granted, given at|on|under,
    data wydania|wystawienia|odnowienia, data i miejsce wydania, wydano|wydane|wydany|wydana|wystawiono|wystawione,
    ausstellungsdatum|ausstellungstag|ausgestellt|erteilt, datum|tag der ausstellung|erteilung,
    datum van afgifte|uitgifte, afgiftedatum|uitgiftedatum|afgegeven|uitgegeven,
    date de délivrance|émission|revalidation, délivré|délivrée|émis, fait à|le,
    fecha de expedición|emisión|revalidación, expedido|expedida|emitido|emitida, dado en,
    дата выдачи, выдан|выдано|выдана`,
  examined: `
    date of examination|exam|completion|vaccination|assessment, date of medical|course examination|completion,
    examination|exam|completion|vaccination|assessment date, examined|completed|passed on, date completed|examined,
    data badania|ukończenia, untersuchungsdatum, datum|tag der untersuchung, untersucht am,
    datum keuring|onderzoek, keuringsdatum, gekeurd op, date de examen|visite,
    fecha de reconocimiento|examen, дата осмотра|освидетельствования|обследования`,
  dated:
    'date|dated|issue, data|dnia, datum, délivrance, fecha|expedición|emisión, дата',
  validFrom: `
    valid|validity|effective from|since, effective date, date of effect, ważne|ważny|ważna od, gültig ab|vom|von,
    geldig vanaf, ingangsdatum, valable|válido|válida à partir|compter, date d'effet, válido|válida desde,
    действителен|действительно|действительна с`,
  extended: `
    extended until|till|to, revalidated|renewed until|till|to, przedłużono|przedłużona do, verlängert bis,
    verlengd tot, prorogé|prorogée|prolongé|prolongée jusqu'au, prorrogado|prorrogada hasta,
    продлен|продлено|продлена до`,
  expires: `
    date of expiry|expiration|expire|validity, expiry|expiration|expire|exp|validity date,
    expiry|expiration|expires|expire|expiring|exp, valid|validity|force until|till|to|thru|through|upto, valid up to,
    not valid|arrive after, enter before, next examination|medical, date of next,
    renewal|revalidation|refresher due,
    data|termin ważności, data upływu, ważne|ważny|ważna|ważności do,
    data|termin następnego badania,
    gültig|gültigkeit bis, ablaufdatum|gültigkeitsdatum, ablauf der gültigkeit, nächste untersuchung,
    geldig tot, vervaldatum|verloopdatum|verloopt|vervalt,
    date de échéance|validité, date de fin|limite de validité, fin de validité, valable|valide jusqu'au,
    fecha de caducidad|expiración|vencimiento|validez, caducidad|caduca|vencimiento|vence, válido|válida|validez hasta,
    действителен|действительно|действительна до|по, дата окончания срока|действия`,
  validity: `
    valid, validity, ważność, gültig, gültigkeit, geldig, geldigheid, valable, validité, válido, validez,
    срок действия`,
  from: 'from, course|training date|dates, date|dates of course|training, od, vom, vanaf, desde',
  until: "until, till, bis, jusqu'au, hasta",
  born: `
    date of birth, date and place of birth, date place of birth, birth date, birthdate|birth|born|dob,
    data urodzenia, data i miejsce urodzenia, urodzony|urodzona, geburtsdatum|geburtstag|geboren|geb,
    geboortedatum, date de naissance, date et lieu de naissance, né|née le, né e le,
    fecha de nacimiento, fecha y lugar de nacimiento, nacido|nacida, дата рождения`,
  otherDate: `
    date of test|last|previous|first|original|printing|print|application|engagement|discharge|arrival,
    test|print|application|start|end|revision|arrival|joining date|dates,
    first|originally|original issued|issue, first|original issue date, passport expiry|expiration|issue date,
    date of issue|expiry of physician|doctor|passport|national,
    passport expiry|expires, passport valid until|till|to,
    printed|conducted|held|revised|revision|rev|edition|version, sign|signed off,
    w dniach, wydrukowano, gedruckt|stand, afgedrukt, imprimé, impreso|celebrado`,
  law: `
    convention|act|law|decree|order|directive|resolution|regulation|regulations|ordinance|circular|adopted|amended,
    into force, issued under|pursuant, issued in accordance|compliance, from the date of issue|examination,
    konwencji|ustawy|rozporządzenia, z dnia, übereinkommen|übereinkommens|verordnung|gesetz|gesetzes,
    verdrag|besluit|wet|regeling, arrêté|décret|loi|règlement, convenio|decreto|orden|ley|resolución,
    конвенции|приказ|приказом|приказа|закона|постановлением|лицензия`,
};

export type DateLabel = keyof typeof DATE_LABELS;

/** What a page prints in place of an expiry date. */
export const NO_EXPIRY = `
  unlimited|indefinite|indefinitely|lifetime|permanent, for life, life of person, no expiry|expiration,
  no expiry|expiration date, not expire|applicable, bezterminowo|bezterminowe, unbefristet|unbegrenzt|lebenslang,
  onbeperkt|levenslang, à vie, illimité|illimitée, indefinido|indefinida, sin caducidad, бессрочно`;
