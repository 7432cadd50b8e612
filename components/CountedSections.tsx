import type {ReactElement} from 'react';
import {SectionList} from 'react-native';
import {useLocale} from '../helpers/locale';
import type {Message} from '../i18n/locale';
import {ListHeading} from './ListHeading';
import {listProps} from './Screen';

interface Props<Item> {
  /** Each heading takes `count`. An empty section is left out. */
  sections: {heading: Message; data: Item[]}[];
  renderRow(item: Item): ReactElement;
  keyOf?(item: Item): string;
  header: ReactElement;
  footer?: ReactElement;
}

/** A list in a few sections, whose headings say how many rows each has. */
export const CountedSections = <Item,>({
  sections,
  renderRow,
  keyOf,
  header,
  footer,
}: Props<Item>): ReactElement => {
  const {t} = useLocale();
  return (
    <SectionList
      {...listProps}
      // Headings count too.
      initialNumToRender={10}
      sections={sections.filter(({data}) => data.length > 0)}
      stickySectionHeadersEnabled={false}
      keyExtractor={(item, index) => keyOf?.(item) ?? String(index)}
      renderSectionHeader={({section}) => (
        <ListHeading title={t(section.heading, {count: section.data.length})} />
      )}
      renderItem={({item}) => renderRow(item)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
};
