import type {FC} from 'react';
import {useNavigation} from '../../helpers/useNavigation';
import type {Scanned} from '../../logbook/import/scanned';
import type {ScreenParams} from '../../services/navigator';
import {Review} from './Review';

/** The review by itself, for a file that was attached in a form. */
export const ScanReview: FC<ScreenParams['ScanReview']> = ({
  onAccept,
  ...props
}) => {
  const navigation = useNavigation();
  // It closes first, since the next file's review may follow.
  const accept = async (scanned: Scanned): Promise<void> => {
    await navigation.close();
    return onAccept(scanned);
  };
  return <Review {...props} onAccept={accept} />;
};
