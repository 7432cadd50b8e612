import type {FC} from 'react';
import {CalendarDenied} from '../../components/CalendarDenied';
import {RowCard} from '../../components/Card';
import {ButtonRow} from '../../components/Row';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {addToCalendar, removeFromCalendar} from '../../store/calendar';
import {selectCalendarLink} from '../../store/device';
import {selectSession} from '../../store/session';
import {messages} from './messages';

export const CalendarAction: FC<{documentId: string}> = ({documentId}) => {
  const {t, date} = useLocale();
  const dispatch = useStoreDispatch();
  const {calendarPermission} = useSelect(selectSession);
  const event = useSelect(
    state => selectCalendarLink(state, documentId)?.event,
  );

  if (calendarPermission === 'denied') {
    return <CalendarDenied />;
  }
  const toggle = event ? removeFromCalendar : addToCalendar;
  return (
    <RowCard>
      <ButtonRow
        icon="calendar"
        title={t(event ? messages.removeFromCalendar : messages.addToCalendar)}
        detail={event && t(messages.inCalendar, {date: date(event.day)})}
        leadsOn={false}
        onPress={() => dispatch(toggle(documentId))}
      />
    </RowCard>
  );
};
