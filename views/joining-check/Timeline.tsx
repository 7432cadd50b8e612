import type {FC} from 'react';
import {View, type ViewStyle} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Pinned} from '../../components/Pinned';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {themedSheet, useColors} from '../../helpers/theme';
import {type Day, daysBetween, plusMonths} from '../../logbook/days';
import {ownDocuments} from '../../logbook/documents/current';
import type {Shortfall} from '../../logbook/joining/check';
import type {Voyage} from '../../logbook/joining/voyages';
import type {Document} from '../../logbook/records/document';
import {DAYS_IN_MONTH} from '../../logbook/sea-time/monthsAndDays';
import {daysIn, overlapOf, type Period} from '../../logbook/sea-time/periods';
import {compareText} from '../../logbook/text';
import {selectToday} from '../../store/session';
import type {Tone} from '../../theme/colors';
import {fontSize, radius, space} from '../../theme/sizes';
import {messages} from './messages';
import {SHORTFALL_REASONS} from './reasons';

// The longest margin, a passport's, and a little more.
const MONTHS_AFTER_SIGN_OFF = 7;
const MOST_MONTH_LABELS = 6;
const MOST_MARKS = 12;
const MARK_SIZE = 10;

const across = (from: number, to: number): ViewStyle => ({
  left: `${from}%`,
  width: `${to - from}%`,
});

/** A label runs from what it names toward the side that has more room. */
const labelled = (from: number, to: number): ViewStyle =>
  100 - from >= to
    ? across(from, 100)
    : {...across(0, to), flexDirection: 'row-reverse'};

interface Props {
  voyage: Period & {vesselName?: string};
  voyages: Voyage[];
  documents: Document[];
  shortfalls: Shortfall[];
}

/** The months ahead, with contracts as bands and each expiry as a mark. The list says the same in words. */
export const Timeline: FC<Props> = ({
  voyage,
  voyages,
  documents,
  shortfalls,
}) => {
  const {t, date} = useLocale();
  const {tones} = useColors();
  const styles = useSheet();
  const today = useSelect(selectToday);
  const span = {from: today, to: plusMonths(voyage.to, MONTHS_AFTER_SIGN_OFF)};
  const percentAt = (day: Day): number =>
    Math.max(0, (100 * daysBetween(span.from, day)) / daysIn(span));

  const months: Day[] = [];
  const step = Math.ceil(daysIn(span) / DAYS_IN_MONTH / MOST_MONTH_LABELS);
  for (
    let month = plusMonths(`${today.slice(0, 7)}-01`, 1);
    percentAt(month) < 88;
    month = plusMonths(month, step)
  ) {
    months.push(month);
  }

  const bands = [...new Set([...voyages, voyage])].flatMap(each => {
    const shown = overlapOf(each, span);
    if (!shown) {
      return [];
    }
    const from = percentAt(shown.from);
    return {
      name: each.vesselName ?? t(messages.offer),
      isChosen: each === voyage,
      from,
      to: from + (100 * daysIn(shown)) / daysIn(span),
    };
  });

  const marks = ownDocuments(documents)
    .flatMap(({id, title, expiryDate}) =>
      expiryDate && expiryDate <= span.to ? [{id, title, expiryDate}] : [],
    )
    .sort((a, b) => compareText(a.expiryDate, b.expiryDate));
  const toneOf = (id: string): Tone => {
    const shortfall = shortfalls.find(({document}) => document.id === id);
    return shortfall ? SHORTFALL_REASONS[shortfall.reason].tone : 'success';
  };

  return (
    <Card>
      <Pinned maxFontSize={fontSize.body + 1}>
        <View testID="timeline" aria-hidden style={styles.chart}>
          {bands.map(({from, to}, index) => (
            <View key={index} style={[styles.band, across(from, to)]} />
          ))}
          <View style={styles.axis} />
          {months.map(month => (
            <View
              key={month}
              style={[styles.month, {left: `${percentAt(month)}%`}]}>
              <AppText size="caption" color="muted" maxFontSize={14}>
                {date(month, {month: 'short'})}
                {'\n'}
                {Number(month.slice(5, 7)) <= step || month === months[0]
                  ? month.slice(0, 4)
                  : ''}
              </AppText>
            </View>
          ))}
          {bands.map(({name, isChosen, from, to}, index) => (
            <View key={index}>
              <View style={[styles.lane, labelled(from, to)]}>
                <AppText
                  size="caption"
                  bold
                  color={isChosen ? 'action' : 'muted'}>
                  {name}
                </AppText>
              </View>
              <View
                style={[
                  styles.bar,
                  isChosen && styles.chosen,
                  across(from, to),
                ]}
              />
            </View>
          ))}
          {marks.slice(0, MOST_MARKS).map(({id, title, expiryDate}) => {
            const at = percentAt(expiryDate);
            const color = tones[toneOf(id)].text;
            return (
              <View key={id} style={[styles.lane, labelled(at, at)]}>
                <View style={[styles.mark, {backgroundColor: color}]} />
                <AppText size="caption" style={{color}}>
                  {title}
                </AppText>
              </View>
            );
          })}
          {marks.length > MOST_MARKS && (
            <AppText size="caption" color="muted">
              {t(messages.more, {count: marks.length - MOST_MARKS})}
            </AppText>
          )}
        </View>
      </Pinned>
    </Card>
  );
};

const AXIS_HEIGHT = 36;

const useSheet = themedSheet(colors => ({
  chart: {gap: space.s, paddingBottom: AXIS_HEIGHT + space.s},
  band: {
    position: 'absolute',
    top: 0,
    bottom: AXIS_HEIGHT,
    borderRadius: 4,
    backgroundColor: colors.actionTint,
  },
  bar: {
    height: 6,
    marginTop: 2,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  chosen: {backgroundColor: colors.action},
  month: {
    position: 'absolute',
    bottom: 0,
    height: AXIS_HEIGHT,
    paddingLeft: space.xs,
    paddingTop: 2,
    borderLeftWidth: 1,
    borderLeftColor: colors.outline,
  },
  axis: {
    position: 'absolute',
    right: 0,
    bottom: AXIS_HEIGHT,
    left: 0,
    height: 1,
    backgroundColor: colors.outline,
  },
  lane: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    marginHorizontal: -MARK_SIZE / 2,
    borderRadius: radius.round,
  },
}));
