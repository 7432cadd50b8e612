import type {FC} from 'react';
import {useLocale} from '../helpers/locale';
import {useServices} from '../helpers/screen';
import {Banner} from './Banner';
import {common, messages} from './messages';

export const CalendarDenied: FC = () => {
  const {t} = useLocale();
  const {system} = useServices();
  return (
    <Banner
      announced
      kind="info"
      text={t(messages.calendarDenied)}
      actions={[{label: t(common.openSettings), onPress: system.openSettings}]}
    />
  );
};
