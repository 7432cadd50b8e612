import type {FC, PropsWithChildren} from 'react';
import {FlatList} from 'react-native';
import {Banner} from '../../components/Banner';
import {DocumentRow} from '../../components/documents/DocumentRow';
import type {StatusLabel} from '../../components/documents/statusLabel';
import {listProps, Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {type Shortfall, shortfallsFor} from '../../logbook/joining/check';
import type {Period} from '../../logbook/sea-time/periods';
import {selectCurrentDocuments} from '../../store/logbook';
import {messages} from './messages';

const REASONS = {
  beforeJoining: {tone: 'danger', message: messages.beforeJoining},
  onBoard: {tone: 'danger', message: messages.onBoard},
  tooSoonAfter: {tone: 'warning', message: messages.tooSoonAfter},
} as const;

/** Its children stand above the verdict and the list. */
export const Shortfalls: FC<PropsWithChildren<{voyage: Period}>> = ({
  voyage,
  children,
}) => {
  const {t, date, dates} = useLocale();
  const shortfalls = shortfallsFor(useSelect(selectCurrentDocuments), voyage);
  const count = shortfalls.length;

  const reasonOf = ({reason, expiryDate}: Shortfall): StatusLabel => ({
    tone: REASONS[reason].tone,
    label: t(REASONS[reason].message),
    remark: date(expiryDate),
  });

  return (
    <Screen>
      <FlatList
        {...listProps}
        data={shortfalls}
        keyExtractor={({document}) => document.id}
        renderItem={({item}) => (
          <DocumentRow document={item.document} status={reasonOf(item)} />
        )}
        ListHeaderComponent={
          <Section note={t(messages.margins)}>
            {children}
            <Banner
              announced
              kind={count > 0 ? 'warning' : 'success'}
              title={
                count > 0 ? t(messages.someLapse, {count}) : t(messages.allLast)
              }
              text={dates(voyage.from, voyage.to)}
            />
          </Section>
        }
      />
    </Screen>
  );
};
