import type {FC} from 'react';
import {useLocale} from '../../helpers/locale';
import {groupBy} from '../../logbook/groupBy';
import {
  MAX_FILE_MEGABYTES,
  MAX_PDF_PAGES,
} from '../../logbook/records/attachment';
import type {RefusedFile} from '../../store/attachments/readFile';
import {Banner} from '../Banner';
import {refusals} from './messages';

/** Names each file that could not be taken, under its cause. */
export const RefusedFiles: FC<{refused: RefusedFile[]}> = ({refused}) => {
  const {t} = useLocale();
  return [...groupBy(refused, ({reason}) => reason)].map(([reason, files]) => (
    <Banner
      key={reason}
      kind="error"
      title={t(refusals[reason], {
        megabytes: MAX_FILE_MEGABYTES,
        pages: MAX_PDF_PAGES,
      })}
      text={files.map(({name}) => name).join('\n')}
    />
  ));
};
