import type {Locale} from '../../i18n/locale';
import {sectionNames, terms} from '../../i18n/messages';
import {type Block, cell, gap, row, widthFor} from './blocks';
import type {Career} from './career';
import type {Section} from './pages';
import {GUTTER, PAGE_WIDTH} from './sizes';

const BACKGROUND = [
  'placeOfBirth',
  'address',
  'nextOfKin',
  'education',
  'spokenLanguages',
] as const;
const MEASUREMENTS = ['height', 'weight', 'coverallSize', 'shoeSize'] as const;

type Field = (typeof BACKGROUND | typeof MEASUREMENTS)[number];

const LEFT_WIDTH = 456;
const RIGHT_WIDTH = 220;

export const personalDetails = ({profile}: Career, {t}: Locale): Section => {
  const list = (fields: Field[], width: number): Block[] => {
    const labels = fields.map(field => t(terms[field]));
    const labelWidth = widthFor('label', labels) + GUTTER;
    return fields.flatMap((field, index) =>
      row('entry', [
        cell(labelWidth, [['label', labels[index]]]),
        cell(width - labelWidth, [['body', profile[field]]]),
      ]),
    );
  };
  const title = t(sectionNames.personal);
  const left = BACKGROUND.filter(field => profile[field]);
  const right = MEASUREMENTS.filter(field => profile[field]);
  if (left.length === 0 || right.length === 0) {
    return {title, rows: list([...left, ...right], PAGE_WIDTH)};
  }
  return {
    title,
    rows: row('plain', [
      cell(LEFT_WIDTH, list(left, LEFT_WIDTH)),
      gap(PAGE_WIDTH - LEFT_WIDTH - RIGHT_WIDTH),
      cell(RIGHT_WIDTH, list(right, RIGHT_WIDTH)),
    ]),
  };
};
