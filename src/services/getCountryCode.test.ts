import { fakeNativeModules } from '../../test/native/fakeNativeModules';
import { getCountryCode } from './getCountryCode';

it('returns the native region setting', () => {
  fakeNativeModules.RNLocalize.getCountry.mockReturnValue('IE');

  expect(getCountryCode()).toBe('IE');
});
