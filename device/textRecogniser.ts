import TextRecognition from '@react-native-ml-kit/text-recognition';
import fs from 'react-native-fs';
import type {RecognisedLine} from '../logbook/reader/recognisedLine';
import type {TextRecogniser} from '../services/textRecogniser';
import {toFileUri} from './fileUri';

export const textRecogniser: TextRecogniser = {
  recognise: async (imagePath: string): Promise<RecognisedLine[]> => {
    // On iOS a missing file or a bare path raises a native exception.
    if (!(await fs.exists(imagePath))) {
      throw new Error(`There is no image at ${imagePath}`);
    }
    const {blocks} = await TextRecognition.recognize(toFileUri(imagePath));
    return blocks
      .flatMap(block => block.lines)
      .map(({text, frame}) => ({text, frame}));
  },
};
