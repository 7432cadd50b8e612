import type {FC} from 'react';
import {AppText} from '../../components/AppText';
import {Chips} from '../../components/Chips';
import {Section} from '../../components/Section';
import {StatusChip} from '../../components/StatusChip';
import {Tappable} from '../../components/Tappable';
import {useLocale} from '../../helpers/locale';
import {themedSheet} from '../../helpers/theme';
import {useNavigation} from '../../helpers/useNavigation';
import {spoken} from '../../i18n/lists';
import {columnName} from '../../logbook/spreadsheet/columnNames';
import {
  COLUMN_FIELDS,
  type ColumnField,
  type SheetColumn,
} from '../../logbook/spreadsheet/types';
import {radius, space} from '../../theme/sizes';
import {messages} from './messages';
import type {SheetProps} from './SheetPreview';

/** Which column became which field. A tap on one changes that. */
export const Columns: FC<SheetProps> = ({sheet, options, onChange}) => {
  const {t, language} = useLocale();
  const navigation = useNavigation();
  const styles = useSheet();
  const nameOf = (field: ColumnField | 'ignored'): string =>
    field === 'ignored' ? t(messages.ignored) : columnName(field, language);

  const choose = ({index, field}: SheetColumn): Promise<void> =>
    navigation.push({
      screen: 'Picker',
      title: t(messages.holds),
      options: (['ignored', ...COLUMN_FIELDS] as const).map(value => ({
        value,
        label: nameOf(value),
      })),
      selected: field ?? 'ignored',
      onPick: picked =>
        onChange({
          columns: {...options.columns, [index]: picked as ColumnField},
        }),
    });

  return (
    <Section title={t(messages.columns)}>
      <Chips scrolls label={t(messages.columns)}>
        {sheet.columns.map(column => {
          const {index, field, otherFields = [], sample} = column;
          const heading =
            column.heading || t(messages.column, {number: index + 1});
          const fields = [field ?? ('ignored' as const), ...otherFields]
            .map(nameOf)
            .join(', ');
          return (
            <Tappable
              key={index}
              label={spoken(heading, sample, fields)}
              onPress={() => choose(column)}
              style={styles.column}>
              <AppText size="caption" bold numberOfLines={1}>
                {heading}
              </AppText>
              <AppText size="caption" color="muted" numberOfLines={1}>
                {sample || '–'}
              </AppText>
              <StatusChip tone={field ? 'success' : 'neutral'} label={fields} />
            </Tappable>
          );
        })}
      </Chips>
    </Section>
  );
};

const useSheet = themedSheet(colors => ({
  column: {
    alignItems: 'flex-start',
    gap: space.xs,
    maxWidth: 280,
    padding: space.m,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
