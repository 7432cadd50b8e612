import type {RecognisedLine} from '../logbook/scan/recognisedLine';

export interface TextRecogniser {
  recognise(imagePath: string): Promise<RecognisedLine[]>;
}
