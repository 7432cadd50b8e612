import {Platform} from 'react-native';
import fs from 'react-native-fs';
import ImagePicker from 'react-native-image-crop-picker';
import {getDefaultCameraDevice, VisionCamera} from 'react-native-vision-camera';
import {LibraryDeniedError} from '../services/images';
import {images} from './images';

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

  it('asks while the system allows it', async () => {
    VisionCamera.cameraPermissionStatus = 'not-determined';
    VisionCamera.requestCameraPermission.mockResolvedValue(true);

    expect(await images.requestCamera()).toBe('granted');
  });

  it.each([
    ['authorized', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ])('takes %s for %s without asking', async (status, access) => {
    VisionCamera.cameraPermissionStatus = status;

    expect(await images.requestCamera()).toBe(access);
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

describe('cropping', () => {
  const labels = {title: 'Przytnij', confirm: 'Gotowe', cancel: 'Anuluj'};
  const crop = () => images.crop('/tmp/photo.heic', labels);
  const cropOptions = async () => {
    await crop();
    return ImagePicker.openCropper.mock.lastCall[0];
  };

  beforeEach(() => {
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

  it('gives iOS a box to fit the page into', async () => {
    expect(await cropOptions()).toMatchObject({width: 1800, height: 2400});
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
      ['/external/files/Images'],
      ['/external/cache/temp'],
    ]);
  });
});
