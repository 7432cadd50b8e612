import {aDocument} from '../../test/builders';
import {currentEditionOf, hasCurrentRenewal, renewalDoubt} from './renewals';

it.each([
  [undefined, 'noExpiry'],
  ['2027-06-29', 'notLater'],
  ['2027-06-30', 'notLater'],
  ['2027-07-01', undefined],
])('doubts a renewal of 30 June 2027 until %s: %s', (expiryDate, doubt) => {
  expect(renewalDoubt(aDocument({expiryDate: '2027-06-30'}), expiryDate)).toBe(
    doubt,
  );
});

const first = aDocument({archived: true});
const second = aDocument({archived: true, renewedId: first.id});
const third = aDocument({renewedId: second.id});

describe('the current edition', () => {
  it('is found through several renewals', () => {
    expect(
      currentEditionOf([aDocument(), first, second, third], first.id),
    ).toBe(third);
  });

  it('of a deleted renewal is the old document that was brought back', () => {
    const broughtBack = {...first, archived: false};

    expect(
      currentEditionOf([broughtBack, {...second, deleted: true}], second.id),
    ).toBe(broughtBack);
  });

  it('is not sought for ever in a circle of renewals', () => {
    expect(
      currentEditionOf([{...first, renewedId: second.id}, second], first.id),
    ).toBeUndefined();
  });
});

describe('a current renewal', () => {
  it('may be several renewals later', () => {
    expect(hasCurrentRenewal([first, second, third], first.id)).toBe(true);
  });

  it('is not one that was deleted', () => {
    expect(
      hasCurrentRenewal([second, {...third, deleted: true}], second.id),
    ).toBe(false);
  });

  it('is not an older edition that was brought back', () => {
    expect(
      hasCurrentRenewal([{...second, archived: false}, third], third.id),
    ).toBe(false);
  });
});
