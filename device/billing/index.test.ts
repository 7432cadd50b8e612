it.each([
  ['storeKit', 'apps.apple.com'],
  ['playBilling', 'play.google.com'],
])('sells through %s where that is linked', (linked, host) => {
  jest.resetModules();
  jest.doMock('dittybox-billing', () => ({[linked]: {}}));

  expect(require('.').billing.manageUrl).toContain(host);
});
