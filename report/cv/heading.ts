import type {Locale, Message} from '../../i18n/locale';
import {terms} from '../../i18n/messages';
import {rankName} from '../../logbook/sea-time/ranks';
import {MARK_PATH} from '../../theme/mark';
import {
  type Block,
  type Cell,
  cell,
  gap,
  row,
  widthFor,
  wrappingRow,
} from './blocks';
import type {Career} from './career';
import {html} from './html';
import {messages} from './messages';
import type {Section} from './pages';
import {PAGE_WIDTH, PHOTO} from './sizes';

type Fact = [label: Message, value: string | false | undefined];

const PADDING = 18;
const BRAND_WIDTH = 48;
const FACTS_IN_ROW = 4;

const BRAND: Block = {
  html: html`<div class="brand">
    <svg
      xmlns="http://www.w3.org/2000/svg"
      viewBox="0 0 48 48"
      width="36"
      height="36">
      <path fill-rule="evenodd" d="${MARK_PATH}" />
    </svg>
    Dittybox
  </div>`,
  height: 48,
};

const photoCell = (base64: string): Cell =>
  cell(PHOTO.width + PADDING, [
    {
      html: html`<img
        class="photo"
        src="data:image/jpeg;base64,${base64}"
        alt="" />`,
      height: PHOTO.height,
    },
  ]);

const availability = (
  {profile: {availableFrom}, today}: Career,
  {t, date}: Locale,
): Fact =>
  availableFrom && availableFrom <= today
    ? [messages.availability, t(messages.availableNow)]
    : [terms.availableFrom, availableFrom && date(availableFrom)];

/** A fact takes as many columns as it needs, so that an email address stays whole. */
const factRows = (facts: Fact[], width: number, {t}: Locale): Block[] => {
  const column = Math.floor(width / FACTS_IN_ROW);
  const cells = facts.flatMap(([message, value]) => {
    if (!value) {
      return [];
    }
    const label = t(message);
    const needed = Math.max(
      widthFor('detail', [label]),
      widthFor('fact', [value]),
    );
    const columns = Math.min(FACTS_IN_ROW, Math.ceil(needed / column));
    return cell(columns * column, [
      ['detail', label],
      ['fact', value],
    ]);
  });
  return wrappingRow('spaced', width, cells);
};

export const heading = (career: Career, locale: Locale): Section => {
  const {profile} = career;
  const {t, date, language} = locale;
  const rank = rankName(profile.rank, language);
  const sought = rankName(profile.rankSought, language);
  const facts: Fact[] = [
    availability(career, locale),
    [terms.phone, profile.phone],
    [terms.email, profile.email],
    [messages.presentRank, sought !== '' && sought !== rank && rank],
    [terms.nationality, profile.nationality],
    [terms.dateOfBirth, profile.dateOfBirth && date(profile.dateOfBirth)],
    [terms.nearestAirport, profile.nearestAirport],
  ];
  const photo = profile.photo ? photoCell(profile.photo) : gap(0);
  const width = PAGE_WIDTH - 2 * PADDING - photo.width;
  const nameRows = row('plain', [
    cell(width - BRAND_WIDTH, [
      ['name', profile.fullName],
      ['rank', sought ? t(messages.rankSought, {rank: sought}) : rank],
    ]),
    cell(BRAND_WIDTH, [BRAND]),
  ]);
  return {
    rows: row('header', [
      gap(PADDING),
      photo,
      cell(width, [...nameRows, ...factRows(facts, width, locale)]),
    ]),
  };
};
