import type {FC} from 'react';
import {StatusChip} from '../../components/StatusChip';
import {useLocale} from '../../helpers/locale';
import type {RouteProgress} from '../../logbook/sea-time/revalidation';
import {Bar} from './Bar';
import {messages} from './messages';

export const RevalidationRoute: FC<{name: string; progress: RouteProgress}> = ({
  name,
  progress: {isMet, served, toGo, percent},
}) => {
  const {t, duration} = useLocale();
  const verdict = isMet
    ? t(messages.met)
    : t(messages.toGo, {length: duration(toGo)});
  return (
    <Bar
      name={name}
      spokenValue={verdict}
      percent={percent}
      note={t(messages.served, {length: duration(served)})}>
      <StatusChip tone={isMet ? 'success' : 'neutral'} label={verdict} />
    </Bar>
  );
};
