export const times = <T>(length: number, build: (index: number) => T): T[] =>
  Array.from({length}, (_, index) => build(index));
