const WEIGHTS = [7, 3, 1];

/** The digits that a letter in a zone may be a misreading of, likeliest first. */
export const DIGITS_READ_AS: Record<string, string | undefined> = {
  O: '0',
  D: '0',
  Q: '0',
  U: '0',
  I: '1',
  L: '1',
  Z: '27',
  A: '4',
  S: '5',
  G: '6',
  T: '71',
  B: '8',
};

/** Whether a zone's field ends in the right check digit, by ICAO Doc 9303. */
export const passesCheck = (field: string): boolean => {
  const sum = [...field.slice(0, -1)].reduce(
    (total, character, at) =>
      total +
      (character === '<' ? 0 : parseInt(character, 36)) *
        WEIGHTS[at % WEIGHTS.length],
    0,
  );
  return String(sum % 10) === field.slice(-1);
};

/** Every text that takes one character from each choice: "A", "O0" gives AO and A0. */
export const combinations = (choices: string[]): string[] =>
  choices.reduce(
    (starts, choice) =>
      starts.flatMap(start => [...choice].map(next => start + next)),
    [''],
  );
