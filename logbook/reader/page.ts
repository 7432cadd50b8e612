import type {Day} from '../days';
import {type Cell, cellsOf} from './cells';
import {readZone, type Zone} from './machineZone';

/** A page as the rules for each field take it. */
export interface Page {
  lines: string[];
  cells: Cell[];
  zone: Zone;
}

export const readPage = (lines: string[], today: Day): Page => ({
  lines,
  cells: cellsOf(lines, today),
  zone: readZone(lines, today),
});
