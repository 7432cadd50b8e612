import imaging from 'dittybox-imaging';
import {Image, Platform} from 'react-native';
import fs from 'react-native-fs';
import ImagePicker from 'react-native-image-crop-picker';
import {getDefaultCameraDevice, VisionCamera} from 'react-native-vision-camera';
import {LibraryDeniedError} from '../services/images';
import {images} from './images';

jest.mock('dittybox-imaging', () => ({resize: jest.fn()}));
jest.mock('react-native-fs', () => ({
  ExternalDirectoryPath: '/external/files',
  ExternalCachesDirectoryPath: '/external/cache',
  unlink: jest.fn(),
}));
jest.mock('react-native-image-crop-picker', () => ({
  openPicker: jest.fn(),
  openCropper: jest.fn(),
  clean: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  getDefaultCameraDevice: jest.fn(),
  VisionCamera: {requestCameraPermission: jest.fn()},
}));

const cancelled = {code: 'E_PICKER_CANCELLED'};

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'ios';
});

describe('asking for the camera', () => {
  beforeEach(() => {
    getDefaultCameraDevice.mockResolvedValue({id: 'back'});
  });

  it('tells when there is none', async () => {
    getDefaultCameraDevice.mockResolvedValue(undefined);

    expect(await images.requestCamera()).toBe('absent');
  });

  it('asks again after a dismissed prompt, which the library calls denied', async () => {
    VisionCamera.cameraPermissionStatus = 'denied';
    VisionCamera.requestCameraPermission.mockResolvedValue(true);

    expect(await images.requestCamera()).toBe('granted');
  });

  it('is denied when the system says no', async () => {
    VisionCamera.cameraPermissionStatus = 'not-determined';
    VisionCamera.requestCameraPermission.mockResolvedValue(false);

    expect(await images.requestCamera()).toBe('denied');
  });

  it('does not ask once it is granted', async () => {
    VisionCamera.cameraPermissionStatus = 'authorized';

    expect(await images.requestCamera()).toBe('granted');
    expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
  });

  it('does not ask when it only checks', () => {
    VisionCamera.cameraPermissionStatus = 'not-determined';

    expect(images.isCameraGranted()).toBe(false);
    expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
  });
});

describe('picking', () => {
  it('gives a bare path', async () => {
    ImagePicker.openPicker.mockResolvedValue({path: 'file:///tmp/100%.png'});

    expect(await images.pickFromLibrary()).toBe('/tmp/100%.png');
  });

  it('gives nothing when cancelled', async () => {
    ImagePicker.openPicker.mockRejectedValue(cancelled);

    expect(await images.pickFromLibrary()).toBeUndefined();
  });

  it('tells a refused permission from other failures', async () => {
    ImagePicker.openPicker.mockRejectedValue({code: 'E_NO_LIBRARY_PERMISSION'});

    await expect(images.pickFromLibrary()).rejects.toThrow(LibraryDeniedError);
  });
});

describe('picking many', () => {
  beforeEach(() => {
    ImagePicker.openPicker.mockResolvedValue([
      {path: 'file:///tmp/a.jpg'},
      {path: '/tmp/b.jpg'},
    ]);
  });

  it('gives bare paths', async () => {
    expect(await images.pickManyFromLibrary()).toEqual([
      '/tmp/a.jpg',
      '/tmp/b.jpg',
    ]);
  });

  it('lifts the limit of five, and asks for no work on the main thread', async () => {
    await images.pickManyFromLibrary();

    expect(ImagePicker.openPicker).toHaveBeenCalledWith({
      mediaType: 'photo',
      multiple: true,
      maxFiles: 100,
      compressImageQuality: 1,
    });
  });

  it('gives none when cancelled', async () => {
    ImagePicker.openPicker.mockRejectedValue(cancelled);

    expect(await images.pickManyFromLibrary()).toEqual([]);
  });
});

it('resizes from the first path to the second', async () => {
  await images.resize('/from.heic', '/to.jpg', {maxPixels: 320, quality: 0.7});

  expect(imaging.resize).toHaveBeenCalledWith(
    '/from.heic',
    320,
    0.7,
    '/to.jpg',
  );
});

describe('cropping', () => {
  const labels = {title: 'Przytnij', confirm: 'Gotowe', cancel: 'Anuluj'};
  const crop = () => images.crop('/tmp/photo.heic', labels);
  const cropOptions = async () => {
    await crop();
    return ImagePicker.openCropper.mock.lastCall[0];
  };

  beforeEach(() => {
    jest.spyOn(Image, 'getSize').mockResolvedValue({width: 3000, height: 4000});
    ImagePicker.openCropper.mockResolvedValue({
      path: 'file:///tmp/crop.jpg',
      width: 1700,
      height: 2400,
      mime: 'image/jpeg',
    });
  });

  it('gives a bare path and the size', async () => {
    expect(await crop()).toEqual({
      path: '/tmp/crop.jpg',
      width: 1700,
      height: 2400,
    });
  });

  it("opens a file address for a free crop, in the app's language", async () => {
    expect(await cropOptions()).toMatchObject({
      path: 'file:///tmp/photo.heic',
      freeStyleCropEnabled: true,
      cropperToolbarTitle: 'Przytnij',
      cropperChooseText: 'Gotowe',
      cropperCancelText: 'Anuluj',
    });
  });

  it.each([
    [
      {width: 3000, height: 4000},
      {width: 1800, height: 2400},
    ],
    [
      {width: 3508, height: 2480},
      {width: 2400, height: 1697},
    ],
  ])("starts iOS's crop of %j in the image's own shape", async (size, box) => {
    Image.getSize.mockResolvedValue(size);

    expect(await cropOptions()).toMatchObject(box);
  });

  it('gives Android limits, and no size to stretch to', async () => {
    Platform.OS = 'android';

    const options = await cropOptions();

    expect(options).toMatchObject({
      compressImageMaxWidth: 2400,
      compressImageMaxHeight: 2400,
    });
    expect(options).not.toHaveProperty('width');
  });

  it('asks for a quality that forces a JPEG', async () => {
    expect(await cropOptions()).toMatchObject({compressImageQuality: 0.8});
  });

  it('gives nothing when cancelled', async () => {
    ImagePicker.openCropper.mockRejectedValue(cancelled);

    expect(await crop()).toBeUndefined();
  });

  it('rejects on any other failure', async () => {
    ImagePicker.openCropper.mockRejectedValue(new Error('Low memory'));

    await expect(crop()).rejects.toThrow('Low memory');
  });
});

describe('cleaning up', () => {
  it('leaves it to the library on iOS', async () => {
    await images.cleanUp();

    expect(ImagePicker.clean).toHaveBeenCalled();
    expect(fs.unlink).not.toHaveBeenCalled();
  });

  it('also removes what the library misses on Android', async () => {
    Platform.OS = 'android';

    await images.cleanUp();

    expect(fs.unlink.mock.calls).toEqual([
      ['/external/files/Pictures'],
      ['/external/cache/temp'],
    ]);
  });
});
