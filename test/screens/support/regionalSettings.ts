// Replaces expo-localization. Tests change `regionalSettings` to simulate the system's settings.

export const regionalSettings = {
  locale: { languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' },
  calendar: {
    firstWeekday: 2,
    uses24hourClock: true,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
};

export const getLocales = () => [regionalSettings.locale];
export const getCalendars = () => [regionalSettings.calendar];
