/** Stands in the masthead of every tab. */
export function NotificationBell() {
  return null;
}

/** Mounted once while someone is signed in, after `navigationRef` is ready. */
export function LiveRoot() {
  return null;
}
