import {type ReactElement, useImperativeHandle} from 'react';
import {StyleSheet} from 'react-native';
import {Camera as Viewfinder, usePhotoOutput} from 'react-native-vision-camera';
import type {CameraProps} from '../services/nativeViews';
import {logger} from './logger';

export const Camera = ({ref, active, onError}: CameraProps): ReactElement => {
  // The default on iOS is HEIC.
  const output = usePhotoOutput({containerFormat: 'jpeg'});

  useImperativeHandle(
    ref,
    () => ({
      capture: async (): Promise<string> =>
        (await output.capturePhotoToFile({}, {})).filePath,
    }),
    [output],
  );

  return (
    <Viewfinder
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[output]}
      isActive={active}
      // The phone's tilt says nothing when it is held flat over a page.
      orientationSource="interface"
      resizeMode="contain"
      enableNativeTapToFocusGesture
      onError={error => {
        logger.error('running the camera', error);
        onError();
      }}
    />
  );
};
