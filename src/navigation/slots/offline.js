/** Stands under the masthead of every signed-in screen. */
export function SyncBanner() {
  return null;
}

/** Mounted once while someone is signed in, after `navigationRef` is ready. */
export function OfflineRoot() {
  return null;
}
