import type {FC} from 'react';
import {CalendarDenied} from '../../components/CalendarDenied';
import {RowCard} from '../../components/Card';
import {InlineNotice} from '../../components/InlineNotice';
import {common} from '../../components/messages';
import {ButtonRow} from '../../components/Row';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {addToCalendar, removeFromCalendar} from '../../store/calendar/events';
import {selectCalendarLink} from '../../store/device';
import {selectSession} from '../../store/session';
import {messages} from './messages';

export const CalendarAction: FC<{documentId: string}> = ({documentId}) => {
  const {t, date} = useLocale();
  const dispatch = useStoreDispatch();
  const {calendarPermission, calendarFailed} = useSelect(selectSession);
  const link = useSelect(state => selectCalendarLink(state, documentId));
  const event = link?.event;

  if (calendarPermission === 'denied') {
    return <CalendarDenied />;
  }
  const toggle = event ? removeFromCalendar : addToCalendar;
  return (
    <Section>
      {link && calendarFailed && (
        <InlineNotice kind="error" text={t(common.calendarFailed)} />
      )}
      <RowCard>
        <ButtonRow
          icon="calendar"
          title={t(
            event ? messages.removeFromCalendar : messages.addToCalendar,
          )}
          detail={event && t(messages.inCalendar, {date: date(event.day)})}
          navigates={false}
          onPress={() => dispatch(toggle(documentId))}
        />
      </RowCard>
    </Section>
  );
};
