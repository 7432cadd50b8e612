import type {FC, PropsWithChildren} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {SignOffNotice} from '../../components/contracts/SignOffNotice';
import {DocumentRow} from '../../components/documents/DocumentRow';
import {HolderQuestion} from '../../components/documents/HolderQuestion';
import {missingNames} from '../../components/documents/messages';
import type {StatusLabel} from '../../components/documents/statusLabel';
import {listProps, Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {
  missingEssentials,
  type Shortfall,
  shortfallsFor,
} from '../../logbook/joining/check';
import type {Voyage} from '../../logbook/joining/voyages';
import type {Period} from '../../logbook/sea-time/periods';
import {selectCurrentDocuments} from '../../store/logbook';
import {space} from '../../theme/sizes';
import {messages} from './messages';
import {SHORTFALL_REASONS} from './reasons';
import {Timeline} from './Timeline';

interface Props extends PropsWithChildren {
  /** Absent while an offer's dates make no sense. */
  voyage?: Period;
  voyages: Voyage[];
}

/** Its children stand above the verdict, the picture and the list. */
export const Shortfalls: FC<Props> = ({voyage, voyages, children}) => {
  const {t, date, dates} = useLocale();
  const documents = useSelect(selectCurrentDocuments);
  const shortfalls = voyage ? shortfallsFor(documents, voyage) : [];
  const count = shortfalls.length;
  const problems = [
    ...(count > 0 ? [t(messages.someLapse, {count})] : []),
    ...missingEssentials(documents).map(essential =>
      t(missingNames[essential]),
    ),
  ];

  const statusOf = ({reason, expiryDate}: Shortfall): StatusLabel => ({
    tone: SHORTFALL_REASONS[reason].tone,
    label: t(SHORTFALL_REASONS[reason].message),
    remark: date(expiryDate),
  });

  return (
    <Screen>
      <FlatList
        {...listProps}
        data={shortfalls}
        keyExtractor={({document}) => document.id}
        renderItem={({item}) => (
          <DocumentRow document={item.document} status={statusOf(item)} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <Section note={t(messages.margins)}>
              <SignOffNotice />
              <HolderQuestion documents={documents} />
              {children}
              {voyage ? (
                <>
                  <Banner
                    announced
                    kind={problems.length > 0 ? 'warning' : 'success'}
                    title={problems.join('\n') || t(messages.allLast)}
                    text={dates(voyage.from, voyage.to)}
                  />
                  <Timeline
                    voyage={voyage}
                    voyages={voyages}
                    documents={documents}
                    shortfalls={shortfalls}
                  />
                </>
              ) : (
                <Banner announced kind="info" text={t(messages.enterDates)} />
              )}
            </Section>
          </View>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({header: {paddingBottom: space.m}});
