const INBOX = '/documents/Inbox';
const OUR_PATH = /^\/cache\/incoming\/[0-9a-f-]{36}$/;

let mockDisk;
let mockAndroidIntents;

jest.mock('react-native-fs', () => {
  const under = path =>
    [...mockDisk].filter(each => each === path || each.startsWith(`${path}/`));
  return {
    DocumentDirectoryPath: '/documents',
    CachesDirectoryPath: '/cache',
    exists: async path => under(path).length > 0,
    readdir: async path => under(path).map(each => each.split('/').at(-1)),
    mkdir: jest.fn(),
    moveFile: jest.fn(async (from, to) => {
      mockDisk.delete(from);
      mockDisk.add(to);
    }),
    // Slower than anything else, so that a copy that did not wait would be lost.
    unlink: async path => {
      await new Promise(resolve => setTimeout(resolve, 10));
      under(path).forEach(each => mockDisk.delete(each));
    },
  };
});
jest.mock('dittybox-incoming-files', () => mockAndroidIntents);
jest.mock('../logger');

let batches;

const wait = (milliseconds = 1000) =>
  jest.advanceTimersByTimeAsync(milliseconds);

const launch = async () => {
  require('./incomingFiles').incomingFiles.onReceived(batch =>
    batches.push(batch),
  );
  await wait();
};

const receivedNames = () => batches.map(batch => batch.map(({name}) => name));

beforeEach(() => {
  jest.resetModules();
  jest.useFakeTimers();
  mockDisk = new Set();
  batches = [];
});

afterEach(() => jest.useRealTimers());

describe('on iOS', () => {
  const announce = path =>
    require('react-native').Linking.addEventListener.mock.lastCall[1]({
      url: `file://${encodeURI(path)}`,
    });

  const open = path => {
    mockDisk.add(path);
    announce(path);
  };

  beforeEach(() => {
    mockAndroidIntents = null;
  });

  it('tells of nothing at an ordinary launch', async () => {
    await launch();

    expect(batches).toEqual([]);
  });

  it("keeps the sender's name out of the copy's path", async () => {
    await launch();

    open(`${INBOX}/Świadectwo 1.pdf`);
    await wait();

    expect(batches).toEqual([
      [{name: 'Świadectwo 1.pdf', path: expect.stringMatching(OUR_PATH)}],
    ]);
  });

  it.each([INBOX, '/tmp/app-Inbox'])('leaves no copy in %s', async folder => {
    await launch();

    open(`${folder}/a.pdf`);
    await wait();

    expect([...mockDisk]).toEqual([batches[0][0].path]);
  });

  it('makes one batch of URLs that come one after another', async () => {
    await launch();

    for (const name of ['a.pdf', 'b.pdf', 'c.pdf']) {
      open(`${INBOX}/${name}`);
      await wait(200);
    }
    await wait();

    expect(receivedNames()).toEqual([['a.pdf', 'b.pdf', 'c.pdf']]);
  });

  it('starts a new batch after a pause', async () => {
    await launch();

    open(`${INBOX}/a.pdf`);
    await wait();
    open(`${INBOX}/b.pdf`);
    await wait();

    expect(receivedNames()).toEqual([['a.pdf'], ['b.pdf']]);
  });

  it('also takes a file in the Inbox that had no URL', async () => {
    await launch();

    mockDisk.add(`${INBOX}/b.pdf`);
    open(`${INBOX}/a.pdf`);
    await wait();

    expect(receivedNames()).toEqual([['a.pdf', 'b.pdf']]);
  });

  it('tells once of a file that launched the app, whose URL comes late', async () => {
    mockDisk.add(`${INBOX}/a.pdf`);
    await launch();

    announce(`${INBOX}/a.pdf`);
    await wait();

    expect(receivedNames()).toEqual([['a.pdf']]);
  });

  it("removes an earlier launch's copies, but not the file that launched this one", async () => {
    mockDisk.add('/cache/incoming/old').add(`${INBOX}/a.pdf`);

    await launch();

    expect([...mockDisk]).toEqual([batches[0][0].path]);
  });

  it("keeps a batch's copies when the next one comes", async () => {
    mockDisk.add(`${INBOX}/a.pdf`);
    await launch();

    open(`${INBOX}/b.pdf`);
    await wait();

    expect(mockDisk).toContain(batches[0][0].path);
  });

  describe('when a file cannot be moved', () => {
    beforeEach(async () => {
      mockDisk.add(`${INBOX}/a.pdf`).add(`${INBOX}/b.pdf`);
      require('react-native-fs').moveFile.mockRejectedValueOnce(
        new Error('No space'),
      );
      await launch();
    });

    it('names it with no path, and goes on', () => {
      expect(batches).toEqual([
        [
          {name: 'a.pdf'},
          {name: 'b.pdf', path: expect.stringMatching(OUR_PATH)},
        ],
      ]);
    });

    it('removes it from the Inbox all the same', () => {
      expect(mockDisk).not.toContain(`${INBOX}/a.pdf`);
    });
  });
});

describe('on Android', () => {
  let sentNames;

  const resume = async () => {
    require('react-native').AppState.addEventListener.mock.lastCall[1](
      'active',
    );
    await wait();
  };

  beforeEach(() => {
    sentNames = [];
    mockAndroidIntents = {
      takeFiles: jest.fn(async folder =>
        sentNames.splice(0).map((name, index) => {
          const path = `${folder}/${index}`;
          mockDisk.add(path);
          return {name, path};
        }),
      ),
    };
  });

  it('tells of the files that launched the app', async () => {
    sentNames.push('a.pdf', 'b.jpg');

    await launch();

    expect(receivedNames()).toEqual([['a.pdf', 'b.jpg']]);
  });

  it('looks for files each time the activity resumes', async () => {
    await launch();

    sentNames.push('a.pdf');
    await resume();

    expect(receivedNames()).toEqual([['a.pdf']]);
  });

  it("copies only once an earlier launch's copies are gone", async () => {
    mockDisk.add('/cache/incoming/old');
    sentNames.push('a.pdf');

    await launch();

    expect([...mockDisk]).toEqual(['/cache/incoming/0']);
  });

  it('goes on receiving after a failure', async () => {
    mockAndroidIntents.takeFiles.mockRejectedValueOnce(new Error('Failed'));
    await launch();

    sentNames.push('a.pdf');
    await resume();

    expect(receivedNames()).toEqual([['a.pdf']]);
  });
});
