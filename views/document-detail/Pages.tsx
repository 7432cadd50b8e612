import type {FC} from 'react';
import {Thumbnails} from '../../components/attachments/Thumbnails';
import {Card} from '../../components/Card';
import {fieldNames} from '../../components/documents/messages';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useServices} from '../../helpers/screen';
import {useSelect} from '../../helpers/store';
import type {Document} from '../../logbook/records/document';
import {inAppFolder} from '../../store/folders';
import {selectAttachmentsOf} from '../../store/logbook';

export const Pages: FC<{document: Document}> = ({document}) => {
  const {t} = useLocale();
  const {files} = useServices();
  const scans = useSelect(state => selectAttachmentsOf(state, document.id));
  return scans.length > 0 ? (
    <Section title={t(fieldNames.scans)}>
      <Card>
        <Thumbnails
          paths={scans.map(scan => inAppFolder(files, scan.filePath))}
          title={document.title}
        />
      </Card>
    </Section>
  ) : null;
};
