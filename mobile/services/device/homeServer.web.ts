/** The browser build is served by its own server. */
export function homeServer(): string | null {
  return location.origin;
}
