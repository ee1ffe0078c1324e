it.each([
  ['ios', 'italic'],
  ['android', undefined],
])('on %s sets the font style of a prayer to %s', (platform, expected) => {
  jest.resetModules();
  jest.replaceProperty(require('react-native').Platform, 'OS', platform);

  expect(require('./typography').TYPOGRAPHY.prayer.fontStyle).toBe(expected);
});
