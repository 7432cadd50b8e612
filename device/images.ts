import imaging from 'dittybox-imaging';
import {Image, Platform} from 'react-native';
import fs from 'react-native-fs';
import ImagePicker from 'react-native-image-crop-picker';
import {getDefaultCameraDevice, VisionCamera} from 'react-native-vision-camera';
import {codeOf} from '../logbook/errorSummary';
import {
  type CameraAccess,
  type CropLabels,
  type ImageFile,
  type Images,
  type ImageSize,
  type JpegOptions,
  LibraryDeniedError,
  MAX_PAGE_PIXELS,
} from '../services/images';
import {files} from './files';
import {toFileUri, withoutScheme} from './fileUri';

// Any quality below 1 makes Android encode even an untouched PNG as a JPEG.
const JPEG_QUALITY = 0.8;

// Android's photo picker refuses to open when asked for more.
const MAX_PHOTOS = 100;

// At any lower quality, or with a size limit, the picker compresses each photo
// on the main thread.
const ORIGINAL_PHOTOS = {mediaType: 'photo', compressImageQuality: 1} as const;

// Given a width and a height, Android would stretch the crop to fill them.
const ANDROID_CROP_LIMITS = {
  compressImageMaxWidth: MAX_PAGE_PIXELS,
  compressImageMaxHeight: MAX_PAGE_PIXELS,
};

/** iOS fits the crop into this box (200 by 200 by default) and starts with its shape. */
const iosCropBox = async (uri: string): Promise<ImageSize> => {
  const {width, height} = await Image.getSize(uri);
  const scale = MAX_PAGE_PIXELS / Math.max(width, height);
  return {width: Math.round(width * scale), height: Math.round(height * scale)};
};

const unlessCancelled = async <T>(
  choice: Promise<T>,
): Promise<T | undefined> => {
  try {
    return await choice;
  } catch (error) {
    if (codeOf(error) === 'E_PICKER_CANCELLED') {
      return undefined;
    }
    throw codeOf(error) === 'E_NO_LIBRARY_PERMISSION'
      ? new LibraryDeniedError('No access to the photo library')
      : error;
  }
};

const isCameraGranted = (): boolean =>
  VisionCamera.cameraPermissionStatus === 'authorized';

const requestCamera = async (): Promise<CameraAccess> => {
  if (!(await getDefaultCameraDevice('back'))) {
    return 'absent';
  }
  // The library calls a prompt that was only dismissed "denied", so the system
  // is always asked. After a real denial it says no without a prompt.
  const isGranted =
    isCameraGranted() || (await VisionCamera.requestCameraPermission());
  return isGranted ? 'granted' : 'denied';
};

const crop = async (
  path: string,
  labels: CropLabels,
): Promise<ImageFile | undefined> => {
  const uri = toFileUri(path);
  const size =
    Platform.OS === 'ios' ? await iosCropBox(uri) : ANDROID_CROP_LIMITS;
  const cropped = await unlessCancelled(
    ImagePicker.openCropper({
      ...size,
      path: uri,
      mediaType: 'photo',
      freeStyleCropEnabled: true,
      compressImageQuality: JPEG_QUALITY,
      cropperToolbarTitle: labels.title,
      cropperChooseText: labels.confirm,
      cropperCancelText: labels.cancel,
    }),
  );
  if (!cropped) {
    return undefined;
  }
  const {width, height} = cropped;
  return {path: withoutScheme(cropped.path), width, height};
};

export const images: Images = {
  requestCamera,
  isCameraGranted,
  pickFromLibrary: async (): Promise<string | undefined> => {
    const photo = await unlessCancelled(
      ImagePicker.openPicker(ORIGINAL_PHOTOS),
    );
    return photo && withoutScheme(photo.path);
  },
  pickManyFromLibrary: async (): Promise<string[]> => {
    const photos = await unlessCancelled(
      ImagePicker.openPicker({
        ...ORIGINAL_PHOTOS,
        multiple: true,
        maxFiles: MAX_PHOTOS,
      }),
    );
    return (photos ?? []).map(({path}) => withoutScheme(path));
  },
  crop,
  resize: (
    path: string,
    toPath: string,
    {maxPixels, quality}: JpegOptions,
  ): Promise<ImageSize> => imaging.resize(path, maxPixels, quality, toPath),
  cleanUp: async (): Promise<void> => {
    // `clean` misses these two folders of the app's own external storage.
    if (Platform.OS === 'android') {
      await files.remove(`${fs.ExternalDirectoryPath}/Pictures`);
      await files.remove(`${fs.ExternalCachesDirectoryPath}/temp`);
    }
    await ImagePicker.clean();
  },
};
