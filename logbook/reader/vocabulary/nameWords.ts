// All in folded form: no capitals or accents.

export const FORMS_OF_ADDRESS = `
  mr mrs ms miss capt captain dr pan pani herr herrn frau dhr mevr heer mevrouw
  mme mlle monsieur madame don dona dna sr sra`;

/** Parts of a name that are printed without a capital. */
export const PARTICLES = `
  van von der den de del della di da das do dos du la le los ter ten te zu y bin binti al el`;

/** Words of a sentence in capitals that come straight after a name. */
export const SENTENCE_WORDS = `
  has have is was who of the for by with and in on at from this that hat heeft`;

/** Words that show a heading or an institution, and so no person. */
export const HEADING_WORDS = `
  certificate certificat certificado certificaat swiadectwo passport document book endorsement
  republic republique republica government kingdom ministry department administration agency
  maritime medical training course safety academy institute centre center school clinic
  seafarer seafarers seafarer's seaman's stcw officer engineer details particulars information
  ltd inc gmbh mv m/v`;
