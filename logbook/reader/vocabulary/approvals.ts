/** What shows a text to be about the approval of a training centre or doctor. */
export const APPROVAL_PHRASES = {
  /** Enough by itself. */
  approval: `
    iso|iso9001|accreditation|qms, quality management|system|standard|standards, course approval,
    approval valid|expires|expiry|is|no|number|certificate|period|until,
    accredited|approved|authorised|authorized|licensed until|till|through,
    akredytacja|akredytacji|uznanie|uznania|uznany, zulassung|zugelassen|zertifiziert|akkreditiert|akkreditierung,
    erkenning|geaccrediteerd|gecertificeerd, agrément|agréé, homologación|homologado|acreditación|acreditado,
    аккредитация|аккредитации`,
  /** Enough within its sentence. */
  approvedBy:
    'accredited, approved|authorised|authorized|licensed|certified by',
  /** These two count together, as in "licence of the centre". */
  provider:
    'centre|center|provider|school|institute|institution|academy|college|clinic|doctor|dr|physician|practitioner',
  permission: `approval|approved|certified|licence|license|licensed|registration|registered,
    authorised|authorized|authorisation|authorization|recognised|recognized|recognition`,
};
