import {type RefObject, useRef, useState} from 'react';
import {useStoreDispatch} from '../../helpers/store';
import {useAction} from '../../helpers/useAction';
import type {DraftAttachment} from '../../logbook/attachments/edits';
import {LibraryDeniedError} from '../../services/images';
import type {CameraHandle} from '../../services/nativeViews';
import {
  draftFromCamera,
  draftFromLibrary,
} from '../../store/attachments/drafts';

interface Capturing {
  camera: RefObject<CameraHandle | null>;
  /** From the moment there is a picture until it has been cropped and read. */
  isReading: boolean;
  isLibraryDenied: boolean;
  takePhoto(): Promise<void>;
  choosePhoto(): Promise<void>;
}

export const useCapture = (
  onDraft: (draft: DraftAttachment) => Promise<void>,
): Capturing => {
  const dispatch = useStoreDispatch();
  const {run} = useAction();
  const camera = useRef<CameraHandle>(null);
  const [isReading, setReading] = useState(false);
  const [isLibraryDenied, setLibraryDenied] = useState(false);

  const read = async (
    reading: Promise<DraftAttachment | undefined>,
  ): Promise<void> => {
    setReading(true);
    setLibraryDenied(false);
    try {
      const draft = await reading;
      if (draft) {
        await onDraft(draft);
      }
    } catch (error) {
      if (!(error instanceof LibraryDeniedError)) {
        throw error;
      }
      setLibraryDenied(true);
    } finally {
      setReading(false);
    }
  };

  const takePhoto = async (): Promise<void> => {
    const photo = await camera.current?.capture();
    if (photo) {
      await read(dispatch(draftFromCamera(photo)));
    }
  };

  return {
    camera,
    isReading,
    isLibraryDenied,
    takePhoto: () => run(takePhoto),
    choosePhoto: () => run(() => read(dispatch(draftFromLibrary()))),
  };
};
