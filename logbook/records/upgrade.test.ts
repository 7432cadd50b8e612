import {upgrade} from './upgrade';

const ONBOARDED = '2026-01-01T00:00:00.000Z';
const SAVED = '2026-06-01T00:00:00.000Z';

const timesOf = fields =>
  upgrade(
    {profile: {fullName: 'Anna Nowak', email: '', language: 'en', ...fields}},
    1,
  ).profile.changedAt;

describe('from version 1', () => {
  it('gives no time to a profile that was only onboarded', () => {
    expect(timesOf({onboardedAt: ONBOARDED, updatedAt: ONBOARDED})).toEqual({});
  });

  it('gives a time to a preference that was changed after onboarding', () => {
    expect(
      timesOf({onboardedAt: ONBOARDED, updatedAt: SAVED, yearStart: '04-06'}),
    ).toEqual({yearStart: SAVED});
  });

  it('gives a time to only the filled fields of a saved profile', () => {
    expect(timesOf({updatedAt: SAVED})).toEqual({fullName: SAVED});
  });

  it('takes a scan’s type from its path', () => {
    const scans = [{filePath: 'scans/a.png'}, {filePath: 'scans/b.jpg'}];

    expect(upgrade({scans}, 1).attachments).toMatchObject([
      {mime: 'image/png'},
      {mime: 'image/jpeg'},
    ]);
  });

  it('leaves what is damaged for the schema to find', () => {
    expect(upgrade({profile: 7, scans: 'none'}, 1)).toEqual({
      profile: 7,
      attachments: 'none',
    });
  });
});
