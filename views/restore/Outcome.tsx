import type {FC} from 'react';
import {Banner} from '../../components/Banner';
import {RowCard} from '../../components/Card';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import type {RestoreOutcome} from '../../logbook/backup/restore';
import {messages} from './messages';

export const Outcome: FC<{outcome: RestoreOutcome}> = ({
  outcome: {documents, contracts, scans},
}) => {
  const {t} = useLocale();
  return (
    <Section note={t(messages.skippedNote)}>
      <Banner announced kind="success" title={t(messages.restored)} />
      <RowCard>
        <Row
          icon="idcard"
          title={t(messages.documents)}
          detail={t(messages.tally, documents)}
        />
        <Row
          icon="compass"
          title={t(messages.contracts)}
          detail={t(messages.tally, contracts)}
        />
        <Row
          icon="file-image"
          title={t(messages.scans)}
          detail={t(messages.tally, scans)}
        />
      </RowCard>
    </Section>
  );
};
