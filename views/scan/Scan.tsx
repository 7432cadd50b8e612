import {type FC, useState} from 'react';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useWorkFolders} from '../../helpers/useWorkFolders';
import {translatedReading} from '../../i18n/titles';
import type {DraftAttachment} from '../../logbook/attachments/edits';
import {type Reading, readPage} from '../../logbook/import/reading';
import {
  hasValuesToReview,
  type Scanned,
  SUGGESTED_FIELDS,
  suggestionsFor,
} from '../../logbook/import/scanned';
import type {ScreenParams} from '../../services/navigator';
import {selectProfile} from '../../store/logbook';
import {selectToday} from '../../store/session';
import {Capture} from './Capture';
import {Review} from './Review';
import {stillOpen} from './stillOpen';

export const Scan: FC<ScreenParams['Scan']> = ({
  openFields: openInForm = SUGGESTED_FIELDS,
  onScanned,
}) => {
  const locale = useLocale();
  const navigation = useNavigation();
  const workFolders = useWorkFolders();
  const today = useSelect(selectToday);
  const {fullName} = useSelect(selectProfile);
  const [accepted, setAccepted] = useState<Scanned[]>([]);
  const [underReview, setUnderReview] = useState<{
    draft: DraftAttachment;
    reading: Reading;
  }>();
  const openFields = stillOpen(openInForm, accepted);

  const goToForm = (scanned: Scanned[]): Promise<void> => {
    scanned.forEach(({draft}) => workFolders.handOver(draft.folder));
    onScanned?.(scanned);
    return onScanned
      ? navigation.close()
      : navigation.replace({screen: 'DocumentForm', scanned});
  };

  const takeDraft = async (draft: DraftAttachment): Promise<void> => {
    workFolders.hold(draft.folder);
    if (!workFolders.isOpen) {
      return;
    }
    const reading = translatedReading(
      readPage(draft.pages[0], today, fullName),
      locale,
    );
    if (hasValuesToReview(reading, openFields)) {
      setUnderReview({draft, reading});
    } else {
      await goToForm([
        ...accepted,
        {draft, suggested: suggestionsFor(openFields, reading.suggestions)},
      ]);
    }
  };

  const addPage = (scanned: Scanned): void => {
    setAccepted([...accepted, scanned]);
    setUnderReview(undefined);
  };

  return underReview ? (
    <Review
      {...underReview}
      openFields={openFields}
      onAccept={scanned => goToForm([...accepted, scanned])}
      onAddPage={addPage}
      onRetake={() => setUnderReview(undefined)}
    />
  ) : (
    <Capture
      onDraft={takeDraft}
      onSkip={() => goToForm(accepted)}
      // Pages that were accepted are not lost by cancelling a further one.
      onCancel={() =>
        accepted.length > 0 ? goToForm(accepted) : navigation.close()
      }
    />
  );
};
