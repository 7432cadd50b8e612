import type {FC, ReactElement} from 'react';
import {SectionList, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Checkbox} from '../../components/Checkbox';
import {useSignOffCheck} from '../../components/contracts/useSignOffCheck';
import {statusLabelOf} from '../../components/documents/statusLabel';
import {CheckRow} from '../../components/Row';
import {listProps, Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Tappable} from '../../components/Tappable';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {themedSheet} from '../../helpers/theme';
import {useProGate} from '../../helpers/usePro';
import {dotted} from '../../i18n/lists';
import {categoryNames} from '../../i18n/messages';
import type {Contract} from '../../logbook/records/contract';
import {CATEGORIES, type Document} from '../../logbook/records/document';
import {expectedEnd} from '../../logbook/sea-time/contracts';
import {
  isTicked,
  withGroupTicked,
  withTicks,
} from '../../logbook/send/selection';
import {UserError} from '../../store/errors';
import {selectDocumentCount, selectProfile} from '../../store/logbook';
import {changeProfile} from '../../store/profile';
import {selectToday} from '../../store/session';
import {space} from '../../theme/sizes';
import {selectSendGroups, type SendGroup} from './groups';
import {messages} from './messages';
import {SendOptions} from './SendOptions';

const GROUP_NAMES = {
  ...categoryNames,
  evidence: messages.evidence,
  archived: messages.archived,
};

export const Selection: FC<{
  onPrepare(records: (Document | Contract)[]): Promise<void>;
}> = ({onPrepare}) => {
  const locale = useLocale();
  const {t} = locale;
  const dispatch = useStoreDispatch();
  const styles = useSheet();
  const profile = useSelect(selectProfile);
  const today = useSelect(selectToday);
  const groups = useSelect(selectSendGroups);
  const listed = groups.flatMap(({data}) => data);
  const withoutFiles =
    useSelect(selectDocumentCount) -
    listed.filter(record => 'category' in record && !record.archived).length;
  const ticked = listed.filter(record => isTicked(record, profile, today));
  const count = ticked.length + Number(profile.sendWithCv);
  const needPro = useProGate(
    'send',
    !profile.sendWithCv && ticked.length === 1,
  );
  const checkSignOff = useSignOffCheck();

  const prepare = (): unknown => {
    if (count === 0) {
      throw new UserError(messages.nothingTicked);
    }
    const go = (): unknown => needPro(() => onPrepare(ticked));
    return profile.sendWithCv ? checkSignOff(go) : go();
  };

  const renderHeading = ({
    section: {key, data},
  }: {
    section: SendGroup;
  }): ReactElement => {
    const title = t(GROUP_NAMES[key]);
    const checked = data.some(record => isTicked(record, profile, today));
    const category = CATEGORIES.find(each => each === key);
    return (
      <Tappable
        role="checkbox"
        label={t(messages.tickAll, {group: title})}
        checked={checked}
        onPress={() =>
          dispatch(
            changeProfile(
              withGroupTicked(data, category, !checked, profile, today),
            ),
          )
        }
        style={styles.heading}>
        <AppText bold>{title}</AppText>
        <Checkbox checked={checked} />
      </Tappable>
    );
  };

  const renderItem = ({item}: {item: Document | Contract}): ReactElement => (
    <View style={styles.row}>
      <CheckRow
        title={'category' in item ? item.title : item.vesselName}
        detail={
          'category' in item
            ? dotted(item.number, statusLabelOf(item, today, locale).label)
            : locale.dates(item.signOn, expectedEnd(item))
        }
        checked={isTicked(item, profile, today)}
        onChange={isOn =>
          dispatch(
            changeProfile({sendTicks: withTicks([item], isOn, profile, today)}),
          )
        }
      />
    </View>
  );

  return (
    <Screen
      footer={
        <Button
          grow
          icon="file-pdf"
          label={t(messages.prepare, {count})}
          onPress={prepare}
        />
      }>
      <SectionList
        {...listProps}
        initialNumToRender={12}
        sections={groups}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={renderHeading}
        renderItem={renderItem}
        ListHeaderComponent={
          <Section
            note={
              withoutFiles > 0
                ? t(messages.withoutFiles, {count: withoutFiles})
                : undefined
            }>
            <SendOptions />
          </Section>
        }
      />
    </Screen>
  );
};

const useSheet = themedSheet(colors => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.m,
    paddingHorizontal: space.l,
  },
  row: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
