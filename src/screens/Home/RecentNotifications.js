/** The last five notifications. */
export function RecentNotifications() {
  return null;
}
