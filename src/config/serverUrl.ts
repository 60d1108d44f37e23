/** Returns the server's address, which the bundler inlines at build time. */
export function readServerUrl(): string {
  const serverUrl: unknown = process.env.EXPO_PUBLIC_SERVER_URL;
  if (typeof serverUrl !== 'string' || !/^https:\/\/[^/]+\/?$/.test(serverUrl)) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must be an https:// origin, got "${String(serverUrl)}"`,
    );
  }
  return serverUrl.replace(/\/$/, '');
}
