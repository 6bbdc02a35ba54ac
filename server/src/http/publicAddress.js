/** The whole address of `path`, given a route's context. */
export function publicAddress({services, host}, path) {
  // Only `local` may lack the setting, and it answers no host name but its own.
  const origin = services.settings.PUBLIC_URL ?? `http://${host}`;
  return origin.replace(/\/$/, '') + path;
}
