import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {fieldNames} from '../../components/documents/messages';
import {statusLabelOf} from '../../components/documents/statusLabel';
import {LabelledValue} from '../../components/LabelledValue';
import {StatusChip} from '../../components/StatusChip';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {categoryNames} from '../../i18n/messages';
import type {Document} from '../../logbook/records/document';
import {selectToday} from '../../store/session';
import {space} from '../../theme/sizes';

export const Details: FC<{document: Document}> = ({document}) => {
  const locale = useLocale();
  const {t, date} = locale;
  const status = statusLabelOf(document, useSelect(selectToday), locale);
  const {category, issueDate, expiryDate} = document;
  return (
    <Card>
      <View style={styles.heading}>
        <AppText role="heading" size="title" bold>
          {document.title}
        </AppText>
        <AppText size="detail" color="muted">
          {t(categoryNames[category])}
        </AppText>
        <View style={styles.status}>
          <StatusChip tone={status.tone} label={status.label} />
          {status.remark ? (
            <AppText size="detail">{status.remark}</AppText>
          ) : null}
        </View>
      </View>
      <LabelledValue label={t(fieldNames.number)} value={document.number} />
      <LabelledValue
        label={t(fieldNames.issueDate)}
        value={issueDate && date(issueDate)}
      />
      <LabelledValue
        label={t(fieldNames.expiryDate)}
        value={expiryDate && date(expiryDate)}
      />
      <LabelledValue
        label={t(fieldNames.holderName)}
        value={document.holderName}
      />
      <LabelledValue label={t(fieldNames.issuer)} value={document.issuer} />
      <LabelledValue label={t(fieldNames.notes)} value={document.notes} />
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: {gap: space.xs},
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.s,
  },
});
