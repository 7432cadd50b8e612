import {render} from '@testing-library/react-native';
import {Camera as Viewfinder, usePhotoOutput} from 'react-native-vision-camera';
import {Camera} from './Camera';
import {logger} from './logger';

jest.mock('./logger');
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  usePhotoOutput: jest.fn(() => ({
    capturePhotoToFile: async () => ({filePath: '/tmp/photo.jpg'}),
  })),
}));

const show = props => {
  render(<Camera active onError={jest.fn()} {...props} />);
  return Viewfinder.mock.lastCall[0];
};

it('asks for JPEG, and for no resolution that would reconfigure it', () => {
  show();

  expect(usePhotoOutput).toHaveBeenCalledWith({containerFormat: 'jpeg'});
});

it("follows the screen's orientation, not the tilt", () => {
  expect(show().orientationSource).toBe('interface');
});

it('logs why the camera cannot start, and tells the screen', () => {
  const onError = jest.fn();
  const error = new Error('No camera');

  show({onError}).onError(error);

  expect(logger.error).toHaveBeenCalledWith(expect.any(String), error);
  expect(onError).toHaveBeenCalled();
});
