import { getCountry } from 'react-native-localize';

/** Returns `US` when the locale has no region, and `UN` for the Latin America region. */
export function getCountryCode(): string {
  return getCountry();
}
