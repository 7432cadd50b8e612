jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/jest-mock'),
  default: {
    getNotificationSettings: jest.fn(),
    isChannelBlocked: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    cancelTriggerNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const {
  AlarmType,
  AuthorizationStatus,
  EventType,
} = require('@notifee/react-native');

let AppState, Platform, notifee, notifier, listenForNotificationTaps;

// The adapter holds taps, so each test gets a new one.
beforeEach(() => {
  jest.resetModules();
  ({AppState, Platform} = require('react-native'));
  notifee = require('@notifee/react-native').default;
  ({notifier, listenForNotificationTaps} = require('./notifier'));
});

describe('the permission', () => {
  const permissionFor = status => {
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[status],
    });
    return notifier.permission();
  };

  it.each([
    ['NOT_DETERMINED', 'undecided'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('%s is %s', async (status, permission) => {
    expect(await permissionFor(status)).toBe(permission);
  });

  it("is denied when the reminders' channel is switched off", async () => {
    notifee.isChannelBlocked.mockResolvedValue(true);

    expect(await permissionFor('AUTHORIZED')).toBe('denied');
  });
});

describe('a reminder', () => {
  const schedule = async (title = 'Passport') => {
    await notifier.schedule('r1', new Date(1_900_000_000_000), title, 'Soon');
    const [notification, trigger] =
      notifee.createTriggerNotification.mock.lastCall;
    return {notification, trigger};
  };

  it('is an alarm that needs no exact-alarm permission', async () => {
    expect((await schedule()).trigger).toMatchObject({
      timestamp: 1_900_000_000_000,
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    });
  });

  it('has the named channel, the icon and a press action', async () => {
    await notifier.nameChannel('Przypomnienia');

    expect((await schedule()).notification.android).toEqual({
      channelId: notifee.createChannel.mock.lastCall[0].id,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
    });
  });

  it.each([
    ['android', 'Oil &amp; gas &lt;500 GT'],
    ['ios', 'Oil & gas <500 GT'],
  ])("shows the user's title as typed on %s", async (platform, title) => {
    Platform.OS = platform;

    expect((await schedule('Oil & gas <500 GT')).notification.title).toBe(
      title,
    );
  });

  it('is cancelled without touching one already shown', async () => {
    await notifier.cancel('r1');

    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('r1');
  });
});

describe('a tap', () => {
  const tap = {notification: {id: 'r1'}, pressAction: {id: 'default'}};
  const press = {type: EventType.PRESS, detail: tap};

  const inForeground = event =>
    notifee.onForegroundEvent.mock.lastCall[0](event);
  const inBackground = event =>
    notifee.onBackgroundEvent.mock.lastCall[0](event);
  const listen = () => {
    const opened = [];
    notifier.onOpened(id => opened.push(id));
    return opened;
  };

  describe('on iOS', () => {
    beforeEach(() => listenForNotificationTaps());

    it('is told at once', async () => {
      const opened = listen();

      await inForeground(press);

      expect(opened).toEqual(['r1']);
    });

    it('is held until someone listens', async () => {
      await inBackground(press);

      expect(listen()).toEqual(['r1']);
    });

    it('is not a mere delivery', async () => {
      await inForeground({...press, type: EventType.DELIVERED});

      expect(listen()).toEqual([]);
    });
  });

  describe('on Android', () => {
    const launch = async state => {
      Platform.OS = 'android';
      AppState.currentState = state;
      listenForNotificationTaps();
      await new Promise(setImmediate);
    };
    const comeForward = () => {
      AppState.currentState = 'active';
      return AppState.addEventListener.mock.lastCall[1]('active');
    };

    it('is told when it launched the app', async () => {
      notifee.getInitialNotification.mockResolvedValueOnce(tap);

      await launch('active');

      expect(listen()).toEqual(['r1']);
    });

    it('is told while the app is on screen', async () => {
      await launch('active');
      notifee.getInitialNotification.mockResolvedValueOnce(tap);

      await inForeground(press);

      expect(listen()).toEqual(['r1']);
    });

    it('waits until there is an activity to show it in', async () => {
      await launch('background');
      notifee.getInitialNotification.mockResolvedValueOnce(tap);

      await inBackground(press);

      expect(listen()).toEqual([]);
    });

    it('is told once when it re-creates the activity', async () => {
      await launch('background');
      notifee.getInitialNotification.mockResolvedValueOnce(tap);

      await inBackground(press);
      await comeForward();

      expect(listen()).toEqual(['r1']);
    });

    it("is not told again from the activity's old intent", async () => {
      notifee.getInitialNotification
        .mockResolvedValueOnce(tap)
        .mockResolvedValue({notification: tap.notification});
      await launch('active');

      await comeForward();

      expect(listen()).toEqual(['r1']);
    });
  });
});
