import {type FC, useState} from 'react';
import {useSelect} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useWorkFolders} from '../../helpers/useWorkFolders';
import type {DraftAttachment} from '../../logbook/documents/edits';
import {
  suggestFields,
  type Suggestions,
} from '../../logbook/reader/suggestFields';
import {isSameName} from '../../logbook/text';
import type {Scanned, ScreenParams} from '../../services/navigator';
import {selectProfile} from '../../store/logbook';
import {selectToday} from '../../store/session';
import {Capture} from './Capture';
import {Review} from './Review';

export const Scan: FC<ScreenParams['Scan']> = ({attachOnly, onScanned}) => {
  const navigation = useNavigation();
  const workFolders = useWorkFolders();
  const today = useSelect(selectToday);
  const {fullName} = useSelect(selectProfile);
  const [underReview, setUnderReview] = useState<Required<Scanned>>();

  const goToForm = (scanned?: Scanned): Promise<void> => {
    if (scanned) {
      workFolders.handOver(scanned.page.folder);
      onScanned?.(scanned);
    }
    return onScanned
      ? navigation.close()
      : navigation.replace({screen: 'DocumentForm', scanned});
  };

  const readValues = (page: DraftAttachment): Suggestions => {
    const values = suggestFields(page.lines, today);
    const isOwn = values.holderName && isSameName(values.holderName, fullName);
    return isOwn ? {...values, holderName: fullName} : values;
  };

  const takePage = async (page: DraftAttachment): Promise<void> => {
    workFolders.hold(page.folder);
    if (!workFolders.isOpen) {
      return;
    }
    const values = attachOnly ? undefined : readValues(page);
    if (values && Object.keys(values).length > 0) {
      setUnderReview({page, values});
    } else {
      await goToForm({page, values});
    }
  };

  const retake = (): void => {
    workFolders.removeAll();
    setUnderReview(undefined);
  };

  return underReview ? (
    <Review scanned={underReview} onAccept={goToForm} onRetake={retake} />
  ) : (
    <Capture onPage={takePage} onSkip={() => goToForm()} />
  );
};
