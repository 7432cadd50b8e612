import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../helpers/locale';
import {useIsLargeText} from '../../helpers/textSize';
import {dotted, spoken} from '../../i18n/lists';
import type {Locale} from '../../i18n/locale';
import {categoryNames} from '../../i18n/messages';
import type {Page} from '../../logbook/attachments/pages';
import type {DocumentFields} from '../../logbook/documents/edits';
import {space} from '../../theme/sizes';
import {AppText} from '../AppText';
import {SmallThumbnail} from '../attachments/SmallThumbnail';
import {RowLine} from '../RowLine';
import {StatusChip} from '../StatusChip';
import {CATEGORY_ICONS} from './icons';
import type {StatusLabel} from './statusLabel';

interface Props {
  fields: DocumentFields;
  page?: Page;
  status: StatusLabel;
}

export const spokenDocument = ({fields, status}: Props, {t}: Locale): string =>
  spoken(
    fields.title,
    status.label,
    status.remark,
    t(categoryNames[fields.category]),
    fields.number,
  );

/** A document in two lines beside its thumbnail. */
export const DocumentLines: FC<Props> = ({
  fields: {category, title, number},
  page,
  status,
}) => {
  const {t} = useLocale();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {!isLargeText && (
        <SmallThumbnail page={page} icon={CATEGORY_ICONS[category]} />
      )}
      <View style={styles.lines}>
        <RowLine end={<StatusChip tone={status.tone} label={status.label} />}>
          <AppText size="detail" bold>
            {title}
          </AppText>
        </RowLine>
        <RowLine
          end={
            status.remark && <AppText size="caption">{status.remark}</AppText>
          }>
          <AppText size="caption" color="muted">
            {dotted(t(categoryNames[category]), number)}
          </AppText>
        </RowLine>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  lines: {flex: 1, gap: 2},
});
