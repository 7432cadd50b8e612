import {useFormikContext} from 'formik';
import {type FC, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../helpers/locale';
import {useServices} from '../../helpers/screen';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useWorkFolders} from '../../helpers/useWorkFolders';
import type {
  AttachmentChanges,
  DraftAttachment,
} from '../../logbook/attachments/edits';
import type {ImportedFile} from '../../logbook/import/items';
import type {OwnerIds} from '../../logbook/records/owners';
import {attachmentFileOf} from '../../store/attachments/attachmentFiles';
import {
  draftsFromFiles,
  type RefusedFile,
} from '../../store/attachments/readFile';
import {selectAttachmentsOf} from '../../store/logbook';
import {space} from '../../theme/sizes';
import {Button} from '../Button';
import {Card} from '../Card';
import {Section} from '../Section';
import {messages} from './messages';
import {RefusedFiles} from './RefusedFiles';
import {Thumbnails} from './Thumbnails';

interface Props {
  owner: OwnerIds;
  /** Names a file when it is shared. */
  title: string;
  onScan(): Promise<void>;
  /** These two come after the form's `drafts` have changed. */
  onFilesAdded?(drafts: ImportedFile[]): unknown;
  onDraftRemoved?(path: string): void;
}

/** A record's attachments, in a form whose values include AttachmentChanges. */
export const AttachmentsField: FC<Props> = ({
  owner,
  title,
  onScan,
  onFilesAdded,
  onDraftRemoved,
}) => {
  const {t} = useLocale();
  const {files, filePicker} = useServices();
  const dispatch = useStoreDispatch();
  const workFolders = useWorkFolders();
  const {values, setFieldValue} = useFormikContext<AttachmentChanges>();
  const {drafts, removedAttachmentIds} = values;
  const [refused, setRefused] = useState<RefusedFile[]>([]);
  const stored = useSelect(state => selectAttachmentsOf(state, owner))
    .filter(({id}) => !removedAttachmentIds.includes(id))
    .map(attachment => ({
      id: attachment.id,
      ...attachmentFileOf(files, attachment),
    }));
  const shown = [...stored, ...drafts];

  useEffect(
    () => drafts.forEach(({folder}) => workFolders.hold(folder)),
    [drafts, workFolders],
  );

  const attachFiles = async (): Promise<void> => {
    const read = await dispatch(
      draftsFromFiles(await filePicker.pickMany(), {
        onFolder: workFolders.hold,
      }),
    );
    setRefused(read.refused);
    if (read.drafts.length > 0 && workFolders.isOpen) {
      await setFieldValue('drafts', (present: DraftAttachment[]) => [
        ...present,
        ...read.drafts,
      ]);
      await onFilesAdded?.(read.drafts);
    }
  };

  const remove = (removed: string): void => {
    const attachment = stored.find(({path}) => path === removed);
    if (attachment) {
      setFieldValue('removedAttachmentIds', [
        ...removedAttachmentIds,
        attachment.id,
      ]);
    } else {
      setFieldValue(
        'drafts',
        drafts.filter(({path}) => path !== removed),
      );
      onDraftRemoved?.(removed);
    }
  };

  const buttons = (
    <View style={styles.buttons}>
      <Button
        grow
        variant="secondary"
        icon="scan"
        label={t(shown.length > 0 ? messages.addPage : messages.scanPage)}
        onPress={onScan}
      />
      <Button
        grow
        variant="secondary"
        icon="paper-clip"
        label={t(messages.addFile)}
        onPress={attachFiles}
      />
    </View>
  );
  return (
    <Section>
      {shown.length > 0 && (
        <Card>
          <Thumbnails files={shown} title={title} onRemove={remove} />
        </Card>
      )}
      {buttons}
      <RefusedFiles refused={refused} />
    </Section>
  );
};

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
});
