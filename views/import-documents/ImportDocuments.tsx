import type {FC} from 'react';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {DISCARD} from '../../components/forms/FormScreen';
import {common} from '../../components/messages';
import {ProgressScreen} from '../../components/ProgressScreen';
import {ScrollScreen} from '../../components/Screen';
import {useLocale} from '../../helpers/locale';
import {useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useProgress} from '../../helpers/useProgress';
import {useTopBar} from '../../helpers/useTopBar';
import {
  MAX_FILE_MEGABYTES,
  MAX_PDF_PAGES,
} from '../../logbook/records/attachment';
import type {ScreenParams} from '../../services/navigator';
import {askToConfirm} from '../../store/dialogs/dialogs';
import {type ItemToSave, saveBatch} from '../../store/import/saveBatch';
import {ItemList} from './ItemList';
import {messages} from './messages';
import {PassedOver} from './PassedOver';
import {useBatch} from './useBatch';

export const ImportDocuments: FC<ScreenParams['ImportDocuments']> = ({
  files,
}) => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const batch = useBatch(files);
  const saving = useProgress();
  const {items, reading} = batch;

  const close = async (): Promise<void> => {
    if (items.length === 0 || (await dispatch(askToConfirm(DISCARD)))) {
      await navigation.close();
    }
  };
  useTopBar({
    title: t(messages.title),
    left: {label: t(common.close), onPress: close},
  });

  const save = (toSave: ItemToSave[]): Promise<void> =>
    saving.run(async onProgress => {
      await dispatch(saveBatch(toSave, onProgress));
      await navigation.close();
    });

  if (reading) {
    const detail = t(messages.readingCount, {
      done: Math.min(reading.count, Math.floor(reading.done) + 1),
      count: reading.count,
    });
    return (
      <ProgressScreen
        label={t(messages.reading)}
        share={reading.done / reading.count}
        detail={detail}
        onCancel={batch.cancelReading}
      />
    );
  }
  if (saving.done !== undefined) {
    return (
      <ProgressScreen
        label={t(messages.saving)}
        share={saving.done}
        onCancel={saving.cancel}
      />
    );
  }
  if (items.length > 0) {
    return <ItemList batch={batch} onSave={save} />;
  }
  return (
    <ScrollScreen>
      <PassedOver batch={batch} />
      <EmptyState
        icon="folder-open"
        title={t(messages.introTitle)}
        text={t(messages.intro)}>
        <Button
          icon="folder-open"
          label={t(messages.chooseFiles)}
          onPress={batch.chooseFiles}
        />
        <Button
          variant="secondary"
          icon="picture"
          label={t(messages.choosePhotos)}
          onPress={batch.choosePhotos}
        />
        <AppText size="caption" color="muted" centred>
          {t(messages.limits, {
            megabytes: MAX_FILE_MEGABYTES,
            pages: MAX_PDF_PAGES,
          })}
        </AppText>
      </EmptyState>
    </ScrollScreen>
  );
};
