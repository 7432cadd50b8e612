import type {FC} from 'react';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {Fact} from '../../components/Fact';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import type {RestoreOutcome, Tally} from '../../logbook/backup/outcome';
import {messages} from './messages';

const TallyCard: FC<{title: string; tally: Tally}> = ({title, tally}) => {
  const {t, number} = useLocale();
  return (
    <Section title={title}>
      <Card>
        <Fact label={t(messages.added)} value={number(tally.added)} />
        <Fact label={t(messages.updated)} value={number(tally.updated)} />
        <Fact label={t(messages.skipped)} value={number(tally.skipped)} />
        {tally.removed > 0 && (
          <Fact label={t(messages.removed)} value={number(tally.removed)} />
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
      <TallyCard title={t(messages.documents)} tally={outcome.documents} />
      <TallyCard title={t(messages.contracts)} tally={outcome.contracts} />
      <TallyCard title={t(messages.scans)} tally={outcome.scans} />
    </>
  );
};
