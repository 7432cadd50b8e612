import {render} from '@testing-library/react-native';
import {createRef} from 'react';
import {Camera as Viewfinder, usePhotoOutput} from 'react-native-vision-camera';
import {Camera} from './Camera';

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

it('stops while it is not wanted', () => {
  expect(show({active: false}).isActive).toBe(false);
});

it('captures to a file', async () => {
  const ref = createRef();
  show({ref});

  expect(await ref.current.capture()).toBe('/tmp/photo.jpg');
});

it('tells of a camera that cannot start', () => {
  const onError = jest.fn();

  show({onError}).onError(new Error('No camera'));

  expect(onError).toHaveBeenCalled();
});
