import {AppState} from 'react-native';
import {system} from './system';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    {languageCode: 'pl', languageTag: 'pl-PL'},
    {languageCode: 'en', languageTag: 'en-GB'},
  ],
}));

const eventsFor = (first, ...states) => {
  const events = [];
  AppState.addEventListener.mockClear();
  AppState.currentState = first;
  system.onBackground(() => events.push('left'));
  system.onForeground(() => events.push('returned'));
  states.forEach(state =>
    AppState.addEventListener.mock.calls.forEach(([, tell]) => tell(state)),
  );
  return events;
};

it('gives the languages as two letters, the most wanted first', () => {
  expect(system.preferredLanguages()).toEqual(['pl', 'en']);
});

it('tells of leaving and of returning', () => {
  expect(
    eventsFor('active', 'inactive', 'background', 'inactive', 'active'),
  ).toEqual(['left', 'returned']);
});

it('says nothing of a system prompt on iOS', () => {
  expect(eventsFor('active', 'inactive', 'active')).toEqual([]);
});

it('does not restart the time away when told twice of leaving', () => {
  expect(eventsFor('active', 'background', 'inactive', 'background')).toEqual([
    'left',
  ]);
});

it('tells of coming forward after a start in the background', () => {
  expect(eventsFor('background', 'active')).toEqual(['returned']);
});
