import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../../helpers/theme';
import type {Category, Document} from '../../logbook/records/document';
import {radius, space} from '../../theme/sizes';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {StatusChip} from '../StatusChip';
import type {StatusLabel} from './statusLabel';

const CATEGORY_ICONS: Record<Category, IconName> = {
  stcw: 'safety-certificate',
  medical: 'medicine-box',
  passport: 'global',
  visa: 'audit',
  seamansBook: 'book',
  other: 'file-text',
};

interface Props {
  document: Document;
  detail: string;
  status: StatusLabel;
  size?: 'title' | 'body';
}

export const DocumentSummary: FC<Props> = ({
  document,
  detail,
  status,
  size,
}) => {
  const colors = useColors();
  return (
    <View style={styles.summary}>
      <View style={[styles.icon, {backgroundColor: colors.actionTint}]}>
        <Icon
          name={CATEGORY_ICONS[document.category]}
          size={24}
          color={colors.action}
        />
      </View>
      <View style={styles.words}>
        <AppText size={size} bold>
          {document.title}
        </AppText>
        <AppText size="detail" color="muted">
          {detail}
        </AppText>
        <View style={styles.status}>
          <StatusChip tone={status.tone} label={status.label} />
          {status.remark ? (
            <AppText size="detail">{status.remark}</AppText>
          ) : null}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'flex-start', gap: space.m},
  icon: {padding: space.s, borderRadius: radius.field},
  words: {flex: 1, gap: 2},
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
    rowGap: space.xs,
    marginTop: space.xs,
  },
});
