import {v5 as namedUuid} from 'uuid';

export const SAVED_AT = '2026-01-01T09:00:00.000Z';

export const idOf = (name: string): string => namedUuid(name, namedUuid.URL);
