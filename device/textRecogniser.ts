import TextRecognition from '@react-native-ml-kit/text-recognition';
import vision from 'dittybox-vision';
import type {RecognisedLine} from '../logbook/reader/recognisedLine';
import type {TextRecogniser} from '../services/textRecogniser';
import {toFileUri} from './fileUri';

const recogniseWithMlKit = async (path: string): Promise<RecognisedLine[]> => {
  const {blocks} = await TextRecognition.recognize(toFileUri(path));
  return blocks
    .flatMap(block => block.lines)
    .map(({text, frame}) => ({text, frame}));
};

// Vision is linked only on iOS, and ML Kit only on Android.
export const textRecogniser: TextRecogniser = {
  recognise: (imagePath: string): Promise<RecognisedLine[]> =>
    vision ? vision.recognise(imagePath) : recogniseWithMlKit(imagePath),
};
