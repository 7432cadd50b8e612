import TextRecognition from '@react-native-ml-kit/text-recognition';
import fs from 'react-native-fs';
import {textRecogniser} from './textRecogniser';

jest.mock('@react-native-ml-kit/text-recognition', () => ({
  recognize: jest.fn(),
}));
jest.mock('react-native-fs', () => ({exists: jest.fn()}));

beforeEach(() => {
  jest.resetAllMocks();
  fs.exists.mockResolvedValue(true);
  TextRecognition.recognize.mockResolvedValue({blocks: []});
});

it('hands over a file address, never a bare path', async () => {
  await textRecogniser.recognise('/scans/a.jpg');

  expect(TextRecognition.recognize).toHaveBeenCalledWith('file:///scans/a.jpg');
});

it('keeps a missing file away from the library', async () => {
  fs.exists.mockResolvedValue(false);

  await expect(textRecogniser.recognise('/a.jpg')).rejects.toThrow('no image');
  expect(TextRecognition.recognize).not.toHaveBeenCalled();
});

it('gives the lines of every block, with a frame where there is one', async () => {
  const frame = {left: 1, top: 2, width: 30, height: 4};
  TextRecognition.recognize.mockResolvedValue({
    blocks: [
      {lines: [{text: 'No.', frame, elements: []}]},
      {lines: [{text: 'GMDSS-4471', elements: []}]},
    ],
  });

  expect(await textRecogniser.recognise('/a.jpg')).toEqual([
    {text: 'No.', frame},
    {text: 'GMDSS-4471'},
  ]);
});
