export function NotificationCentre(): null {
  return null;
}
