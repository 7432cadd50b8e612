import type {FC} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {
  DocumentLines,
  spokenDocument,
} from '../../components/documents/DocumentLines';
import {statusLabelOf} from '../../components/documents/statusLabel';
import {ButtonRow, CheckRow} from '../../components/Row';
import {Tappable} from '../../components/Tappable';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {themedSheet} from '../../helpers/theme';
import {useNavigation} from '../../helpers/useNavigation';
import {dotted, spoken} from '../../i18n/lists';
import {
  type ImportItem,
  likelyStarts,
  splitItem,
} from '../../logbook/import/items';
import {
  acceptedMatch,
  type Match,
  withAnswer,
} from '../../logbook/import/matches';
import type {ImportWarning} from '../../logbook/import/warnings';
import {selectToday} from '../../store/session';
import {space} from '../../theme/sizes';
import {messages, warningNames} from './messages';
import type {BatchState} from './useBatch';

const MATCHES = {
  attach: {icon: 'paper-clip', message: messages.attach},
  renew: {icon: 'sync', message: messages.renew},
  archive: {icon: 'inbox', message: messages.archive},
} as const;

export interface ListedItem {
  item: ImportItem;
  match?: Match;
  warnings: ImportWarning[];
}

export const ItemRow: FC<ListedItem & {batch: BatchState}> = ({
  item,
  match,
  warnings,
  batch: {items, context, replace},
}) => {
  const locale = useLocale();
  const {t, date} = locale;
  const navigation = useNavigation();
  const styles = useSheet();
  const {fields} = item;
  const status = {
    ...statusLabelOf(fields, useSelect(selectToday), locale),
    remark: fields.expiryDate && date(fields.expiryDate),
  };
  const lines = {fields, status, page: item.pages[0]};
  const reasons = warnings.map(warning => t(warningNames[warning]));
  const starts = warnings.includes('severalDocuments')
    ? likelyStarts(item)
    : [];

  const open = (): Promise<void> =>
    navigation.present({
      screen: 'ImportItemForm',
      item,
      others: items.filter(other => other !== item),
      context,
      onChange: replace,
    });

  return (
    <View style={styles.item}>
      <Tappable
        label={spoken(spokenDocument(lines, locale), ...reasons)}
        onPress={open}
        style={styles.lines}>
        <DocumentLines {...lines} />
        {reasons.length > 0 && (
          <AppText size="caption" bold style={styles.reasons}>
            {dotted(...reasons)}
          </AppText>
        )}
      </Tappable>
      {starts.length > 0 && (
        <ButtonRow
          icon="scissor"
          title={t(messages.split, {count: starts.length + 1})}
          navigates={false}
          onPress={() => replace([item], splitItem(item, starts, context))}
        />
      )}
      {match && (
        <CheckRow
          icon={MATCHES[match.action].icon}
          title={t(MATCHES[match.action].message, {
            title: match.document.title,
          })}
          detail={dotted(
            match.document.number,
            match.document.expiryDate && date(match.document.expiryDate),
          )}
          checked={acceptedMatch(item, match) !== undefined}
          onChange={accepts =>
            replace([item], [withAnswer(item, match, accepts)])
          }
        />
      )}
    </View>
  );
};

const useSheet = themedSheet(colors => ({
  item: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  lines: {gap: space.xs, paddingHorizontal: space.l, paddingVertical: space.s},
  reasons: {color: colors.tones.warning.text},
}));
