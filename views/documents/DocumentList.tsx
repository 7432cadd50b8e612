import type {FC, ReactElement} from 'react';
import {SectionList, StyleSheet, View} from 'react-native';
import {Disclosure} from '../../components/Disclosure';
import {DocumentRow} from '../../components/documents/DocumentRow';
import {ListHeading} from '../../components/ListHeading';
import {NavyTheme} from '../../components/NavyTheme';
import {NoMatches} from '../../components/NoMatches';
import {listProps, Screen} from '../../components/Screen';
import {useLocale} from '../../helpers/locale';
import {statusNames} from '../../i18n/messages';
import type {Document} from '../../logbook/records/document';
import {space} from '../../theme/sizes';
import {AddButtons} from './AddButtons';
import {DocumentsNotice} from './DocumentsNotice';
import {Filters} from './Filters';
import {JoiningCard} from './JoiningCard';
import {messages} from './messages';
import {type Group, useGroups} from './useGroups';

const renderItem = ({item}: {item: Document}): ReactElement => (
  <DocumentRow document={item} />
);

export const DocumentList: FC = () => {
  const {t} = useLocale();
  const {setFilter, groups, toggleArchive} = useGroups();

  const renderHeading = ({
    section: {key, count, data},
  }: {
    section: Group;
  }): ReactElement => {
    const title = t(messages.group, {
      name: t(key === 'archived' ? messages.archived : statusNames[key]),
      count,
    });
    return key === 'archived' ? (
      <View style={styles.archive}>
        <Disclosure
          title={title}
          open={data.length > 0}
          onToggle={toggleArchive}
        />
      </View>
    ) : (
      <ListHeading title={title} />
    );
  };

  return (
    <Screen footer={<AddButtons />}>
      <SectionList
        {...listProps}
        // Headings count too.
        initialNumToRender={14}
        sections={groups}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={renderHeading}
        renderItem={renderItem}
        ListHeaderComponent={
          <View style={styles.header}>
            <DocumentsNotice />
            <NavyTheme>
              <JoiningCard />
            </NavyTheme>
            <Filters onChange={setFilter} />
          </View>
        }
        ListEmptyComponent={NoMatches}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {gap: space.xs},
  archive: {paddingHorizontal: space.m},
});
