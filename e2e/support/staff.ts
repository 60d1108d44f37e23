import type { DevServer } from './DevServer';

const STAFF_TOKEN = 'dev-staff-token';

export function createStaffClient(server: DevServer) {
  return server.createApiClient({ token: STAFF_TOKEN });
}

export async function importCsv(server: DevServer, name: string, text: string): Promise<void> {
  const response = await fetch(`${server.url}/staff/imports/${name}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${STAFF_TOKEN}`, 'Content-Type': 'application/octet-stream' },
    body: text,
  });
  if (!response.ok) throw new Error(`import name=${name} failed: ${await response.text()}`);
}

export async function requireData<Data>(
  request: Promise<{ data?: Data; error?: unknown }>,
): Promise<Data> {
  const { data, error } = await request;
  if (data === undefined) throw new Error(`request failed: ${JSON.stringify(error)}`);
  return data;
}
