/** Words that make a name an organisation's. */
export const ORGANISATIONS = {
  /** It often heads the name of the body under it that issues the document. */
  ministry: `ministry|department|ministerstwo|ministerium|bundesministerium|ministerie|ministère|ministerio|ministero,
    kementerian|министерство`,
  body: `authority|administration|administrator|agency|directorate|inspectorate|registry|register|bureau|commission,
    coast guard, harbour|harbor master|office, maritime|passport|marine|shipping|home office, transport canada|malta,
    embassy|consulate|association|council|society|federation|foundation,
    academy|college|school|university|institute|institution|polytechnic|centre|center|clinic|clinics|hospital,
    laboratory|laboratories|healthcare|diagnostics, health|medical services|practice,
    urząd|akademia|uniwersytet|szkoła|ośrodek|centrum|przychodnia|wojewoda,
    bundesamt|berufsgenossenschaft|dienststelle|hochschule|akademie|institut|praxis, bg verkehr, inspectie|hogeschool,
    direction|école|lycée|préfecture|ambassade|consulat, autoridad|dirección|capitanía|escuela|instituto|centro|universidad|clínica,
    capitaneria|diretoria|autoridade, администрация|академия|университет|центр|поликлиника, капитан морского порта`,
  company: `ltd|inc|llc|gmbh|bv|pte|pvt|plc|corp|corporation|shipmanagement, sp z o o,
    maritime|marine|nautical training`,
};

export const ISSUER_LABELS = `issued by, issuer|authority, issuing authority|body|office|organisation|organization|post,
  issuing post name, training|course provider, provider|institution|institute|centre|center|clinic :, training centre|center|institute :,
  name of clinic|institute|centre|center,
  organ wydający, wydany|wydane|wydana przez, behörde|aussteller, ausstellende behörde, ausgestellt von|durch,
  instantie, afgegeven door, autorité, délivré|délivrée par, autorité de délivrance, autoridad, expedido|expedida por,
  орган выдавший, кем выдан`;

export const DOCTOR_LABELS = `name of doctor|physician|practitioner|examiner, name of approved|medical doctor|practitioner|examiner,
  doctor|physician|practitioner|examiner :, doctor|physician name, lekarz|arzt|keuringsarts|médecin|médico|врач :, je soussigné|soussignée`;
