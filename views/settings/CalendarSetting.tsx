import {type FC, useCallback} from 'react';
import {CalendarDenied} from '../../components/CalendarDenied';
import {RowCard} from '../../components/Card';
import {ButtonRow} from '../../components/Row';
import {useLocale} from '../../helpers/locale';
import {useServices} from '../../helpers/screen';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useLoaded} from '../../helpers/useLoaded';
import {useNavigation} from '../../helpers/useNavigation';
import {requestCalendars} from '../../store/calendar/calendars';
import {calendarChosen, selectDevice} from '../../store/device';
import {selectSession} from '../../store/session';
import {messages} from './messages';

const useCalendarTitle = (
  calendarId: string | undefined,
): string | undefined => {
  const {calendar} = useServices();
  const chosen = useLoaded(
    useCallback(
      async () =>
        calendarId
          ? (await calendar.writableCalendars()).find(
              ({id}) => id === calendarId,
            )
          : undefined,
      [calendar, calendarId],
    ),
  );
  return chosen.status === 'ready' ? chosen.value?.title : undefined;
};

export const CalendarSetting: FC = () => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const {calendarId} = useSelect(selectDevice);
  const {calendarPermission} = useSelect(selectSession);
  const chosenTitle = useCalendarTitle(
    calendarPermission === 'granted' ? calendarId : undefined,
  );

  const choose = async (): Promise<void> => {
    const calendars = await dispatch(requestCalendars());
    if (calendars) {
      await navigation.push({
        screen: 'Picker',
        title: t(messages.calendar),
        options: calendars.map(({id, title, account}) => ({
          value: id,
          label: title,
          detail: account,
        })),
        selected: calendarId,
        onPick: id => dispatch(calendarChosen(id)),
      });
    }
  };

  return calendarPermission === 'denied' ? (
    <CalendarDenied />
  ) : (
    <RowCard>
      <ButtonRow
        icon="calendar"
        title={t(messages.calendar)}
        detail={chosenTitle ?? t(messages.calendarUnset)}
        onPress={choose}
      />
    </RowCard>
  );
};
