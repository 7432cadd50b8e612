import type {FC} from 'react';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {LabelledValue} from '../../components/LabelledValue';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import type {RecordCounts, RestoreOutcome} from '../../logbook/backup/outcome';
import {messages} from './messages';

const CountsCard: FC<{title: string; counts: RecordCounts}> = ({
  title,
  counts,
}) => {
  const {t, number} = useLocale();
  return (
    <Section title={title}>
      <Card>
        <LabelledValue label={t(messages.added)} value={number(counts.added)} />
        <LabelledValue
          label={t(messages.updated)}
          value={number(counts.updated)}
        />
        <LabelledValue
          label={t(messages.skipped)}
          value={number(counts.skipped)}
        />
        {counts.removed > 0 && (
          <LabelledValue
            label={t(messages.removed)}
            value={number(counts.removed)}
          />
        )}
      </Card>
    </Section>
  );
};

export const Outcome: FC<{outcome: RestoreOutcome}> = ({outcome}) => {
  const {t} = useLocale();
  const hasSkipped = Object.values(outcome).some(({skipped}) => skipped > 0);
  return (
    <>
      <Banner
        announced
        kind="success"
        title={t(messages.restored)}
        text={hasSkipped ? t(messages.skippedNote) : undefined}
      />
      <CountsCard title={t(messages.documents)} counts={outcome.documents} />
      <CountsCard title={t(messages.contracts)} counts={outcome.contracts} />
      <CountsCard title={t(messages.scans)} counts={outcome.scans} />
    </>
  );
};
