import {useCallback} from 'react';
import {useServices} from '../../helpers/screen';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useLoaded} from '../../helpers/useLoaded';
import type {Page} from '../../logbook/attachments/pages';
import {
  pageImagePath,
  type PageImageSize,
} from '../../store/attachments/pageImages';
import {selectSession} from '../../store/session';

/** The address of the page's image, and whether it is still being made, missing or unreadable. */
export const usePageImage = (
  {file: {path, mime}, index}: Page,
  size: PageImageSize,
):
  | {status: 'loading' | 'missing' | 'failed'}
  | {status: 'ready'; uri: string} => {
  const {files} = useServices();
  const dispatch = useStoreDispatch();
  const hasArrived = useSelect(
    state => selectSession(state).arrivedFiles[path],
  );
  const image = useLoaded(
    useCallback(async () => {
      const imagePath = await dispatch(
        pageImagePath({file: {path, mime}, index}, size),
      );
      return {uri: imagePath && files.uriOf(imagePath), hasArrived};
    }, [dispatch, files, path, mime, index, size, hasArrived]),
  );
  if (image.status !== 'ready') {
    return image;
  }
  return image.value.uri
    ? {status: 'ready', uri: image.value.uri}
    : {status: 'missing'};
};
