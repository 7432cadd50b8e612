// The text of invented certificates.

export const FIRE_FIGHTING = `Advanced Fire Fighting
Certificate No. AF-7302
Issued by: Maritime Office in Gdynia
Date of issue: 14.05.2024
Valid until: 14.05.2029`;

export const MEDICAL = `Seafarer Medical Certificate
Certificate No. M-5518
Date of issue: 20.10.2026
Valid until: 20.10.2028`;

export const UNDATED = `Security Awareness Training
Certificate No. SA-4410`;
