export const CALENDAR_APPS = ['google', 'apple', 'outlook', 'office'] as const;
export type CalendarApp = (typeof CALENDAR_APPS)[number];

/** The link at which a calendar app offers to follow a feed. */
export function subscriptionLink(app: CalendarApp, feedUrl: string, name: string): string {
  const webcal = feedUrl.replace(/^https?:/, 'webcal:');
  if (app === 'apple') return webcal;
  if (app === 'google')
    return `https://calendar.google.com/calendar/render?cid=${encodeURIComponent(webcal)}`;
  const host = app === 'outlook' ? 'outlook.live.com' : 'outlook.office.com';
  return `https://${host}/calendar/0/addfromweb?url=${encodeURIComponent(feedUrl)}&name=${encodeURIComponent(name)}`;
}
