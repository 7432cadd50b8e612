import {type FC, useDeferredValue, useState} from 'react';
import {SectionList, StyleSheet, View} from 'react-native';
import {DocumentRow} from '../../components/documents/DocumentRow';
import {EmptyState} from '../../components/EmptyState';
import {NoMatches} from '../../components/NoMatches';
import {listProps, Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {useTopBar} from '../../helpers/useTopBar';
import {selectDocuments} from '../../store/logbook';
import {space} from '../../theme/sizes';
import {AddButtons} from './AddButtons';
import {GroupHeading} from './GroupHeading';
import {JoiningCard} from './JoiningCard';
import {messages} from './messages';
import {ReminderNotice} from './ReminderNotice';
import {useGroups} from './useGroups';

const NoDocuments: FC = () => {
  const {t} = useLocale();
  return (
    <EmptyState
      icon="idcard"
      title={t(messages.emptyTitle)}
      text={t(messages.empty)}>
      <AddButtons />
    </EmptyState>
  );
};

export const Documents: FC = () => {
  const {t} = useLocale();
  const hasDocuments = useSelect(state => selectDocuments(state).length > 0);
  const [query, setQuery] = useState('');
  const {groups, toggleArchive} = useGroups(useDeferredValue(query));
  useTopBar({title: t(messages.title)});

  return (
    <Screen footer={hasDocuments && <AddButtons />}>
      <SectionList
        {...listProps}
        sections={groups}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({section}) => (
          <GroupHeading group={section} onToggle={toggleArchive} />
        )}
        renderItem={({item}) => <DocumentRow document={item} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <ReminderNotice />
            {hasDocuments && <JoiningCard />}
            {hasDocuments && <SearchField query={query} onChange={setQuery} />}
          </View>
        }
        ListEmptyComponent={hasDocuments ? NoMatches : NoDocuments}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({header: {gap: space.s}});
