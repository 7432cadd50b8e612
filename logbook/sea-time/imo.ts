const WEIGHTS = [7, 6, 5, 4, 3, 2];

/** "IMO 9074729" and "imo no. 907 4729" are both 9074729. */
export const bareImo = (text: string): string =>
  text.replace(/[\s.:#-]/g, '').replace(/^imo(no|nr|number)?/i, '');

export const isSevenDigits = (imo: string): boolean => /^\d{7}$/.test(imo);

export const hasValidImoCheckDigit = (imo: string): boolean => {
  const digits = bareImo(imo);
  const sum = WEIGHTS.reduce(
    (total, weight, index) => total + weight * Number(digits[index]),
    0,
  );
  return isSevenDigits(digits) && sum % 10 === Number(digits[6]);
};
