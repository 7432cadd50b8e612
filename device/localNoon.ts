import {type Day, localTimeOn} from '../logbook/days';

const NOON = 12;

/** For a library that wants an instant: no clock change moves it to another day. */
export const localNoonOn = (day: Day): Date => localTimeOn(day, NOON);
