import { getRegionForCountry } from './regions';

describe('getRegionForCountry', () => {
  it.each([
    ['US', 'united-states'],
    ['GB', 'england'],
    ['IE', 'ireland'],
    ['CA', 'canada'],
    ['AU', 'australia'],
    ['us', 'united-states'],
    ['PH', 'general'],
    ['', 'general'],
  ])('maps "%s" to %s', (countryCode, expected) => {
    expect(getRegionForCountry(countryCode)).toBe(expected);
  });
});
