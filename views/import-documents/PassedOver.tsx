import type {FC} from 'react';
import {RefusedFiles} from '../../components/attachments/RefusedFiles';
import {Banner} from '../../components/Banner';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {messages} from './messages';
import type {BatchState} from './useBatch';

/** The chosen files that did not come into the list, and why. */
export const PassedOver: FC<{batch: BatchState}> = ({
  batch: {refused, knownFiles},
}) => {
  const {t} = useLocale();
  return refused.length + knownFiles > 0 ? (
    <Section>
      <RefusedFiles refused={refused} />
      {knownFiles > 0 && (
        <Banner
          announced
          kind="info"
          text={t(messages.known, {count: knownFiles})}
        />
      )}
    </Section>
  ) : null;
};
