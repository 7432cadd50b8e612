import {inReadingOrder} from '../../logbook/reader/readingOrder';
import type {Thunk} from '../types';

/** Never rejects: the user is told that nothing was read, and keeps the file. */
export const recogniseLines =
  (imagePath: string): Thunk<Promise<string[]>> =>
  async (_dispatch, _getState, {logger, textRecogniser}) => {
    try {
      return inReadingOrder(await textRecogniser.recognise(imagePath));
    } catch (error) {
      logger.error('recognition', error);
      return [];
    }
  };
