import type {FC} from 'react';
import {useLocale} from '../../helpers/locale';
import type {Locale} from '../../i18n/locale';
import type {RouteProgress} from '../../logbook/sea-time/requirements';
import {Bar} from '../Bar';
import {StatusChip} from '../StatusChip';
import {messages} from './messages';

interface Props {
  name: string;
  progress: RouteProgress;
  /** In place of the time served. */
  note?: string;
}

export const routeVerdict = (
  {isMet, toGo}: RouteProgress,
  {t, duration}: Locale,
): string =>
  isMet ? t(messages.met) : t(messages.toGo, {length: duration(toGo)});

export const RouteBar: FC<Props> = ({name, progress, note}) => {
  const locale = useLocale();
  const verdict = routeVerdict(progress, locale);
  return (
    <Bar
      name={name}
      spokenValue={verdict}
      percent={progress.percent}
      note={
        note ??
        locale.t(messages.served, {length: locale.duration(progress.served)})
      }>
      <StatusChip
        tone={progress.isMet ? 'success' : 'neutral'}
        label={verdict}
      />
    </Bar>
  );
};
