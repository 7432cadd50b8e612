import {type FC, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {CountedSections} from '../../components/CountedSections';
import {Screen} from '../../components/Screen';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useWithinLimit} from '../../helpers/usePro';
import type {Message} from '../../i18n/locale';
import {
  acceptedMatch,
  answerTo,
  matchesFor,
} from '../../logbook/import/matches';
import {type ImportWarning, warningsFor} from '../../logbook/import/warnings';
import {askToConfirm} from '../../store/dialogs/dialogs';
import type {ItemToSave} from '../../store/import/saveBatch';
import {selectDocumentCount, selectDocuments} from '../../store/logbook';
import {selectToday} from '../../store/session';
import {space} from '../../theme/sizes';
import {ItemRow, type ListedItem} from './ItemRow';
import {messages} from './messages';
import {PassedOver} from './PassedOver';
import type {BatchState} from './useBatch';

interface Props {
  batch: BatchState;
  onSave(toSave: ItemToSave[]): Promise<void>;
}

/** What is asked before items with these warnings are saved unseen. */
const QUESTIONS: {about: ImportWarning[]; message: Message}[] = [
  {about: ['noExpiry'], message: messages.uncheckedExpiry},
  {
    about: ['ambiguousDate', 'severalDocuments'],
    message: messages.uncheckedDates,
  },
];

const needsALook = ({item, match, warnings}: ListedItem): boolean =>
  warnings.length > 0 ||
  (match?.isSure === false && answerTo(item, match) === undefined);

export const ItemList: FC<Props> = ({batch, onSave}) => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const documents = useSelect(selectDocuments);
  const today = useSelect(selectToday);
  const {items, context} = batch;

  const listed = useMemo((): ListedItem[] => {
    const matches = matchesFor(items, documents, context, today);
    return items.map(item => ({
      item,
      match: matches.get(item.key),
      warnings: warningsFor(item, matches.get(item.key)),
    }));
  }, [items, documents, context, today]);
  const toSave = listed.map(({item, match}) => ({
    item,
    match: acceptedMatch(item, match),
  }));
  const withinLimit = useWithinLimit(
    'documents',
    useSelect(selectDocumentCount),
    toSave.filter(({match}) => !match).length,
  );

  const saveAll = async (): Promise<void> => {
    for (const {about, message} of QUESTIONS) {
      const count = listed.filter(({warnings}) =>
        warnings.some(warning => about.includes(warning)),
      ).length;
      const question = {
        title: messages.uncheckedTitle,
        message,
        values: {count},
        confirm: messages.saveAnyway,
        dismiss: messages.checkFirst,
      };
      if (count > 0 && !(await dispatch(askToConfirm(question)))) {
        return;
      }
    }
    await onSave(toSave);
  };

  const sections = [
    {heading: messages.needALook, data: listed.filter(needsALook)},
    {heading: messages.ready, data: listed.filter(each => !needsALook(each))},
  ];

  return (
    <Screen
      footer={
        <Button
          grow
          icon="check"
          label={t(messages.saveAll, {count: items.length})}
          onPress={() => withinLimit(saveAll)}
        />
      }>
      <CountedSections
        sections={sections}
        keyOf={({item}) => item.key}
        renderRow={row => <ItemRow {...row} batch={batch} />}
        header={<PassedOver batch={batch} />}
        footer={
          <View style={styles.more}>
            <Button
              variant="plain"
              icon="plus"
              label={t(messages.chooseFiles)}
              onPress={batch.chooseFiles}
            />
            <Button
              variant="plain"
              icon="plus"
              label={t(messages.choosePhotos)}
              onPress={batch.choosePhotos}
            />
          </View>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  more: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingTop: space.s,
  },
});
