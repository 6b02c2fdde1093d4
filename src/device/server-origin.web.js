/** The web app is served by the server that it talks to. */
export function serverOrigin() {
  return window.location.origin;
}
