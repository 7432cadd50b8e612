import type {RecognisedLine} from '../logbook/reader/recognisedLine';

export interface TextRecogniser {
  recognise(imagePath: string): Promise<RecognisedLine[]>;
}
