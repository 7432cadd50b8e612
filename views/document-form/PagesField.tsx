import {useFormikContext} from 'formik';
import {type FC, useEffect} from 'react';
import {Thumbnails} from '../../components/attachments/Thumbnails';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {fieldNames} from '../../components/documents/messages';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useServices} from '../../helpers/screen';
import {useSelect} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useWorkFolders} from '../../helpers/useWorkFolders';
import {inAppFolder} from '../../store/folders';
import {selectAttachmentsOf} from '../../store/logbook';
import {messages} from './messages';
import {type DocumentValues, withScan} from './values';

export const PagesField: FC<{documentId?: string}> = ({documentId}) => {
  const {t} = useLocale();
  const {files} = useServices();
  const navigation = useNavigation();
  const workFolders = useWorkFolders();
  const {values, setValues} = useFormikContext<DocumentValues>();
  const {drafts, removedAttachmentIds} = values;
  const stored = useSelect(state => selectAttachmentsOf(state, documentId))
    .filter(({id}) => !removedAttachmentIds.includes(id))
    .map(({id, filePath}) => ({id, path: inAppFolder(files, filePath)}));
  const paths = [...stored, ...drafts].map(({path}) => path);

  useEffect(
    () => drafts.forEach(({folder}) => workFolders.hold(folder)),
    [drafts, workFolders],
  );

  const scan = (): Promise<void> =>
    navigation.present({
      screen: 'Scan',
      attachOnly: documentId !== undefined || paths.length > 0,
      onScanned: scanned =>
        setValues(current => withScan(current, scanned), true),
    });

  const remove = (removed: string): unknown =>
    setValues({
      ...values,
      drafts: drafts.filter(({path}) => path !== removed),
      removedAttachmentIds: [
        ...removedAttachmentIds,
        ...stored.filter(({path}) => path === removed).map(({id}) => id),
      ],
    });

  if (paths.length === 0) {
    return (
      <Button
        variant="secondary"
        icon="scan"
        label={t(messages.scanPage)}
        onPress={scan}
      />
    );
  }
  return (
    <Section>
      {values.nothingRead && (
        <Banner announced kind="warning" text={t(messages.nothingRead)} />
      )}
      <Card>
        <Thumbnails
          paths={paths}
          title={values.title || t(fieldNames.scans)}
          onRemove={remove}
        />
        <Button
          variant="secondary"
          icon="plus"
          label={t(messages.addPage)}
          onPress={scan}
        />
      </Card>
    </Section>
  );
};
