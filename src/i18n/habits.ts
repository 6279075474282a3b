import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

type Language = 'en' | 'fr';

interface Habits {
  language: Language;
  /** 0 is Sunday. */
  firstWeekday: number;
  twelveHour: boolean;
  /** "January 12" rather than "12 January". */
  monthFirst: boolean;
}

// Browsers tell only a language tag, so there the region decides. After Unicode's CLDR.
const SUNDAY_FIRST =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW';
const SATURDAY_FIRST = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY';
const TWELVE_HOUR =
  'AE AG AS AU BB BD BH BM BS CA CO DM DO EG FJ GD GH GM GR GU GY HK IN JM JO KN KR KW KY LC LR MW MX MY NA NZ OM PH PK PR QA SA SG SL TT TW US VC VI ZM';

function firstWeekdayIn(region: string): number {
  if (SUNDAY_FIRST.includes(region)) return 0;
  return SATURDAY_FIRST.includes(region) ? 6 : 1;
}

function readHabits(): Habits {
  const locales = getLocales();
  const language =
    locales.map((locale) => locale.languageCode).find((code) => code === 'en' || code === 'fr') ??
    'en';
  // A browser may list a bare "en" before its "en-US".
  const region =
    locales.find((locale) => locale.regionCode && locale.languageCode === locales[0].languageCode)
      ?.regionCode ?? 'ZZ';
  const frenchCanadian = language === 'fr' && region === 'CA';
  // A phone's own settings follow its region, unless its owner chose otherwise.
  const settings = Platform.OS === 'web' ? null : getCalendars()[0];
  return {
    language,
    firstWeekday: settings?.firstWeekday ? settings.firstWeekday - 1 : firstWeekdayIn(region),
    twelveHour: !(settings?.uses24hourClock ?? (frenchCanadian || !TWELVE_HOUR.includes(region))),
    monthFirst: language === 'en' && 'US CA PH'.includes(region),
  };
}

export const habits = readHabits();
