const DEV_SERVER_PORT = 8080;

export function getDevServerUrl(host = '127.0.0.1'): string {
  const configuredUrl: unknown = process.env.EXPO_PUBLIC_SERVER_URL;
  return typeof configuredUrl === 'string' ? configuredUrl : `http://${host}:${DEV_SERVER_PORT}`;
}
