import {useCallback, useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useLocale} from '../../helpers/locale';
import {useServices} from '../../helpers/screen';
import {useSnapshot, useStoreDispatch} from '../../helpers/store';
import {useAction} from '../../helpers/useAction';
import {useProgress} from '../../helpers/useProgress';
import {useWorkFolders} from '../../helpers/useWorkFolders';
import {titleIn} from '../../i18n/titles';
import {
  type ImportItem,
  type ItemContext,
  itemsOf,
} from '../../logbook/import/items';
import type {IncomingFile} from '../../services/incomingFiles';
import type {PickedFile, RefusedFile} from '../../store/attachments/readFile';
import {readBatch} from '../../store/import/readBatch';
import {selectProfile} from '../../store/logbook';
import {messages} from './messages';

export interface BatchState {
  items: ImportItem[];
  context: ItemContext;
  /** These two are about the files that were chosen last. */
  refused: RefusedFile[];
  knownFiles: number;
  reading?: {done: number; count: number};
  chooseFiles(): Promise<void>;
  choosePhotos(): Promise<void>;
  cancelReading(): void;
  /** The items in `before` give way to those in `after`. */
  replace(before: ImportItem[], after: ImportItem[]): void;
}

/** `received` are files from another app, which are read at once. */
export const useBatch = (received: IncomingFile[] | undefined): BatchState => {
  const locale = useLocale();
  const {filePicker, images} = useServices();
  const dispatch = useStoreDispatch();
  const workFolders = useWorkFolders();
  const progress = useProgress();
  const {run} = useAction();
  const ownerName = useSnapshot(state => selectProfile(state).fullName);
  const [items, setItems] = useState<ImportItem[]>([]);
  const [lastRead, setLastRead] = useState({
    refused: [] as RefusedFile[],
    knownFiles: 0,
  });
  const [count, setCount] = useState(0);
  const context = useMemo(
    (): ItemContext => ({
      ownerName,
      translate: title => titleIn(locale, title),
      untitled: locale.t(messages.untitled),
    }),
    [ownerName, locale],
  );

  const read = async (picked: PickedFile[]): Promise<void> => {
    setCount(picked.length);
    const batch =
      picked.length > 0 &&
      (await progress.run(onProgress =>
        dispatch(
          readBatch(picked, items, {onProgress, onFolder: workFolders.hold}),
        ),
      ));
    if (batch) {
      setItems([...items, ...itemsOf(batch.filesPages, context)]);
      setLastRead(batch);
    }
  };

  const choosePhotos = async (): Promise<void> => {
    try {
      const paths = await images.pickManyFromLibrary();
      await read(
        paths.map((path, index) => ({
          path,
          isPhoto: true,
          name: locale.t(messages.photo, {number: index + 1}),
        })),
      );
    } finally {
      await images.cleanUp();
    }
  };

  const readReceived = useEffectEvent(() => run(() => read(received ?? [])));
  useEffect(() => {
    readReceived();
  }, []);

  const replace = useCallback<BatchState['replace']>(
    (before, after) =>
      setItems(current =>
        current.flatMap(item => {
          const place = before.findIndex(({key}) => key === item.key);
          if (place < 0) {
            return [item];
          }
          return place === 0 ? after : [];
        }),
      ),
    [],
  );

  return {
    items,
    context,
    refused: lastRead.refused,
    knownFiles: lastRead.knownFiles,
    reading:
      progress.done === undefined ? undefined : {done: progress.done, count},
    chooseFiles: async () => read(await filePicker.pickMany()),
    choosePhotos,
    cancelReading: progress.cancel,
    replace,
  };
};
