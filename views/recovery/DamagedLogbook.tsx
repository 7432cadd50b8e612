import type {FC} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {common} from '../../components/messages';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {recordKindNames} from '../../i18n/messages';
import {
  emptyLogbook,
  type Logbook,
  RECORD_KINDS,
} from '../../logbook/records/logbook';
import {PURGE_AFTER_DAYS} from '../../logbook/records/purge';
import type {ReadablePart} from '../../logbook/records/readable';
import {askToConfirm} from '../../store/dialogs/dialogs';
import {confirmReplace, replaceDamagedLogbook} from '../../store/recovery';
import {messages} from './messages';

const START_AFRESH = {
  title: messages.afreshTitle,
  message: messages.afreshMessage,
  confirm: messages.afresh,
};

/** The ways on from a damaged logbook, the one that keeps most first. */
export const DamagedLogbook: FC<{readable?: ReadablePart}> = ({readable}) => {
  const {t, number} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const leftOut = (['profile', ...RECORD_KINDS] as const)
    .filter(kind => readable?.leftOut[kind])
    .map(
      kind =>
        `${t(recordKindNames[kind])}: ${number(readable?.leftOut[kind] ?? 0)}`,
    );

  const open = async (logbook: Logbook): Promise<void> => {
    if (await dispatch(confirmReplace())) {
      await dispatch(replaceDamagedLogbook(logbook));
    }
  };
  const restore = async (): Promise<void> => {
    if (await dispatch(confirmReplace())) {
      await navigation.present({screen: 'Restore'});
    }
  };
  const startAfresh = async (): Promise<void> => {
    if (await dispatch(askToConfirm(START_AFRESH))) {
      await open(emptyLogbook());
    }
  };

  return (
    <Section note={t(messages.keptNote, {days: PURGE_AFTER_DAYS})}>
      {leftOut.length > 0 && (
        <Banner
          kind="info"
          title={t(messages.leftOut)}
          text={leftOut.join('\n')}
        />
      )}
      {readable && (
        <Button
          label={t(messages.openReadable)}
          onPress={() => open(readable.logbook)}
        />
      )}
      <Button
        variant={readable ? 'secondary' : 'primary'}
        label={t(common.restoreBackup)}
        onPress={restore}
      />
      <Button
        variant="destructive"
        label={t(messages.afresh)}
        onPress={startAfresh}
      />
    </Section>
  );
};
