import TextRecognition from '@react-native-ml-kit/text-recognition';
import {textRecogniser} from './textRecogniser';

let mockVision;

jest.mock('@react-native-ml-kit/text-recognition', () => ({
  recognize: jest.fn(),
}));
jest.mock('dittybox-vision', () => ({
  __esModule: true,
  get default() {
    return mockVision;
  },
}));

beforeEach(() => {
  jest.resetAllMocks();
  TextRecognition.recognize.mockResolvedValue({blocks: []});
});

describe('on iOS', () => {
  beforeEach(() => {
    mockVision = {recognise: jest.fn()};
  });

  it('gives Vision the bare path, and ML Kit nothing', async () => {
    await textRecogniser.recognise('/my scans/a.jpg');

    expect(mockVision.recognise).toHaveBeenCalledWith('/my scans/a.jpg');
    expect(TextRecognition.recognize).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  beforeEach(() => {
    mockVision = null;
  });

  it('gives ML Kit a file address', async () => {
    await textRecogniser.recognise('/scans/a.jpg');

    expect(TextRecognition.recognize).toHaveBeenCalledWith(
      'file:///scans/a.jpg',
    );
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
});
