import {type FC, useState} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Loading} from '../../components/Loading';
import {common} from '../../components/messages';
import {Screen} from '../../components/Screen';
import {useLocale} from '../../helpers/locale';
import {useServices} from '../../helpers/screen';
import {useOnAction} from '../../helpers/store';
import {useLoaded} from '../../helpers/useLoaded';
import {useTopBar} from '../../helpers/useTopBar';
import type {DraftAttachment} from '../../logbook/attachments/edits';
import {appOpened} from '../../store/events';
import {messages} from './messages';
import {NoCamera} from './NoCamera';
import {useCapture} from './useCapture';
import {Viewfinder} from './Viewfinder';

interface Props {
  onDraft(draft: DraftAttachment): Promise<void>;
  onCancel(): unknown;
  onSkip(): unknown;
}

export const Capture: FC<Props> = ({onDraft, onCancel, onSkip}) => {
  const {t} = useLocale();
  const {images, system} = useServices();

  const request = useLoaded(images.requestCamera);
  const [hasFailed, setFailed] = useState(false);
  const {camera, isReading, isLibraryDenied, takePhoto, choosePhoto} =
    useCapture(onDraft);
  useTopBar({
    title: t(messages.title),
    left: {label: t(common.cancel), onPress: onCancel},
  });

  // The user may have allowed the camera in the system's settings meanwhile.
  useOnAction(appOpened, () => {
    if (
      request.status === 'ready' &&
      request.value === 'denied' &&
      images.isCameraGranted()
    ) {
      request.retry();
    }
  });

  if (isReading || request.status === 'loading') {
    return (
      <Screen>
        <Loading label={t(isReading ? messages.reading : messages.starting)} />
      </Screen>
    );
  }

  const access =
    request.status === 'ready' && !hasFailed ? request.value : 'absent';
  const retry = (): void => {
    setFailed(false);
    request.retry();
  };

  return (
    <Screen
      footer={
        <>
          {access === 'granted' && (
            <Button
              grow
              icon="camera"
              label={t(messages.takePhoto)}
              onPress={takePhoto}
            />
          )}
          <Button
            grow
            variant="secondary"
            icon="picture"
            label={t(messages.fromLibrary)}
            onPress={choosePhoto}
          />
        </>
      }>
      {access === 'granted' ? (
        <Viewfinder camera={camera} onError={() => setFailed(true)} />
      ) : (
        <NoCamera
          isDenied={access === 'denied'}
          onRetry={retry}
          onSkip={onSkip}
        />
      )}
      {isLibraryDenied && (
        <Banner
          kind="error"
          text={t(messages.libraryDenied)}
          actions={[
            {label: t(common.openSettings), onPress: system.openSettings},
          ]}
        />
      )}
    </Screen>
  );
};
