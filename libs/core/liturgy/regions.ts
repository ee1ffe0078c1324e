import { CALENDAR_REGIONS, type CalendarRegion } from '../../common/liturgy';
import { REGION_RULES } from '../../content/calendar';

/** `countryCode` is ISO 3166-1 alpha-2. A country without its own region gets the general calendar. */
export function getRegionForCountry(countryCode: string): CalendarRegion {
  const normalizedCode = countryCode.toUpperCase();
  return (
    CALENDAR_REGIONS.find(region =>
      REGION_RULES[region].countryCodes.includes(normalizedCode),
    ) ?? 'general'
  );
}
