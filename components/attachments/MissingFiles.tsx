import type {FC} from 'react';
import {useLocale} from '../../helpers/locale';
import {Banner} from '../Banner';
import {messages} from '../documents/messages';

export const MissingFiles: FC<{count: number}> = ({count}) => {
  const {t} = useLocale();
  return count > 0 ? (
    <Banner announced kind="warning" text={t(messages.missingScans, {count})} />
  ) : null;
};
