// As it loads, the library's mock sets off a deprecation notice in remx.
const warn = jest.spyOn(console, 'warn').mockImplementation();
export const {
  ApplicationMock,
  mockNativeComponents,
  VISIBLE_SCREEN_TEST_ID,
} = require('react-native-navigation/Mock');
warn.mockRestore();
