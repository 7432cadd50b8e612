import fc from 'fast-check';
import {byKind, RECORD_KINDS} from '../../logbook/records/logbook';
import {ownerKeyOf} from '../../logbook/records/owners';
import {selectLogbook} from '../../store/logbook';
import {storedLogbook} from '../fakes';
import {DAY, HOUR, settle} from '../openStore';
import {SEEDED} from '../properties';
import {whileCloudIs} from './devices';
import {anyHistoryOf, CIRCUMSTANCES, EDITS, play} from './histories';

// Shrinking a failed history would take minutes.
const RUNS = {...SEEDED, numRuns: 30, endOnFailure: true};

const contentsOn = device => {
  const logbook = storedLogbook(device);
  return {
    profile: logbook.profile,
    ...byKind(kind =>
      Object.fromEntries(logbook[kind].map(record => [record.id, record])),
    ),
  };
};

it('ends any history with both devices equal, whatever their clocks do', async () => {
  const events = {
    ...EDITS,
    ...CIRCUMSTANCES,
    setClock: ({device, number}) => device.stayAway((number - 20) * DAY),
  };
  const property = fc.asyncProperty(anyHistoryOf(events), async history => {
    const [phone, tablet] = await play(history, step =>
      events[step.event](step),
    );

    expect(contentsOn(phone)).toEqual(contentsOn(tablet));
  });

  await fc.assert(property, RUNS);
});

/** By key: each record with its file, and each profile field that was ever set. */
const entriesOn = device => {
  const {profile, ...records} = device.select(selectLogbook);
  return new Map([
    ...Object.entries(profile.changedAt).map(([field, updatedAt]) => [
      field,
      {updatedAt, value: profile[field]},
    ]),
    ...RECORD_KINDS.flatMap(kind =>
      records[kind].map(({updatedAt, ...record}) => [
        `${kind}/${record.id}`,
        {
          updatedAt,
          owner: record.documentId && ownerKeyOf(record),
          value: {
            ...record,
            file: device.files.contents.get(`/app/${record.filePath}`),
          },
        },
      ]),
    ),
  ]);
};

/** Keeps in `entered` what the user has entered, and not since deleted or overwritten. */
const noteEdit = (entered, before, after) => {
  for (const [key, entry] of after) {
    if (entry.updatedAt === before.get(key)?.updatedAt) {
      continue;
    }
    // A reminder alone does not bring back a document that was deleted elsewhere.
    const isVoid = key.startsWith('reminderRules') && !entered.has(entry.owner);
    if (entry.value?.deleted || isVoid) {
      entered.delete(key);
      entered.forEach(
        ({owner}, owned) => owner === key && entered.delete(owned),
      );
    } else {
      entered.set(key, entry);
    }
  }
};

it('ends any history with all that was entered on both devices', async () => {
  const property = fc.asyncProperty(
    anyHistoryOf({...EDITS, ...CIRCUMSTANCES}),
    async history => {
      let entered;
      const devices = await play(history, async step => {
        const {event, device, cloud} = step;
        entered ??= entriesOn(device);
        step.devices.forEach(({clock}) => clock.move(HOUR));
        await settle();
        if (event in CIRCUMSTANCES) {
          return CIRCUMSTANCES[event](step);
        }
        const before = entriesOn(device);
        // With sync held off, the difference is the user's edit alone.
        await whileCloudIs('signedOut', cloud, async () => {
          // Only with sync on does Replace all speak for both devices.
          if (event === 'replaceAll') {
            await CIRCUMSTANCES.turnSyncOn(step);
          }
          await EDITS[event](step);
        });
        noteEdit(entered, before, entriesOn(device));
        await device.stayAway();
      });

      const valuesIn = entries =>
        [...entered.keys()].map(key => [key, entries.get(key)?.value]);
      expect(devices.map(entriesOn).map(valuesIn)).toEqual([
        valuesIn(entered),
        valuesIn(entered),
      ]);
    },
  );

  await fc.assert(property, RUNS);
});
