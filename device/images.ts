import {Platform} from 'react-native';
import fs from 'react-native-fs';
import ImagePicker from 'react-native-image-crop-picker';
import {getDefaultCameraDevice, VisionCamera} from 'react-native-vision-camera';
import {
  type CameraAccess,
  type CropLabels,
  type ImageFile,
  type Images,
  LibraryDeniedError,
  MAX_PAGE_PIXELS,
} from '../services/images';
import {codeOf} from './errorCode';
import {files} from './files';
import {toFileUri, withoutScheme} from './fileUri';

// Any quality below 1 makes Android encode even an untouched PNG as a JPEG.
const JPEG_QUALITY = 0.8;

// iOS fits the crop into this box (200 by 200 by default) and starts with its
// shape. Android would stretch the crop to fill it.
const IOS_BOX = {width: (MAX_PAGE_PIXELS * 3) / 4, height: MAX_PAGE_PIXELS};
const ANDROID_LIMITS = {
  compressImageMaxWidth: MAX_PAGE_PIXELS,
  compressImageMaxHeight: MAX_PAGE_PIXELS,
};

const unlessCancelled = async (
  choice: Promise<ImageFile>,
): Promise<ImageFile | undefined> => {
  try {
    const {path, width, height} = await choice;
    return {path: withoutScheme(path), width, height};
  } catch (error) {
    if (codeOf(error) === 'E_PICKER_CANCELLED') {
      return undefined;
    }
    throw codeOf(error) === 'E_NO_LIBRARY_PERMISSION'
      ? new LibraryDeniedError('No access to the photo library')
      : error;
  }
};

export const images: Images = {
  requestCamera: async (): Promise<CameraAccess> => {
    if (!(await getDefaultCameraDevice('back'))) {
      return 'absent';
    }
    const status = VisionCamera.cameraPermissionStatus;
    const isGranted =
      status === 'not-determined'
        ? await VisionCamera.requestCameraPermission()
        : status === 'authorized';
    return isGranted ? 'granted' : 'denied';
  },
  pickFromLibrary: async (): Promise<string | undefined> => {
    // Full quality, since cropping compresses the picture again.
    const picture = await unlessCancelled(
      ImagePicker.openPicker({mediaType: 'photo', compressImageQuality: 1}),
    );
    return picture?.path;
  },
  crop: (path: string, labels: CropLabels): Promise<ImageFile | undefined> =>
    unlessCancelled(
      ImagePicker.openCropper({
        ...(Platform.OS === 'ios' ? IOS_BOX : ANDROID_LIMITS),
        path: toFileUri(path),
        mediaType: 'photo',
        freeStyleCropEnabled: true,
        compressImageQuality: JPEG_QUALITY,
        cropperToolbarTitle: labels.title,
        cropperChooseText: labels.confirm,
        cropperCancelText: labels.cancel,
      }),
    ),
  cleanUp: async (): Promise<void> => {
    // `clean` misses these two folders of the app's own external storage.
    if (Platform.OS === 'android') {
      await files.remove(`${fs.ExternalDirectoryPath}/Images`);
      await files.remove(`${fs.ExternalCachesDirectoryPath}/temp`);
    }
    await ImagePicker.clean();
  },
};
