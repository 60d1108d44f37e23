import createClient, { type Client } from 'openapi-fetch';

import { ApiError } from './ApiError';
import type { paths } from './schema';
import type { Schemas } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;
export type ApiResult<Data> = { data?: Data; error?: unknown; response: Response };

type ApiConfig = {
  serverUrl: string;
  getAccessToken: () => string | undefined;
  onUnauthenticated: () => void;
  onUnreachable: () => void;
};

type CallOptions = {
  /** Replaces the session's token, for a sign-in that is not complete yet. */
  accessToken?: string;
  createHeaders?: (request: Request) => Promise<Record<string, string>>;
};

let apiConfig: ApiConfig | undefined;

export function configureApi(config: ApiConfig): void {
  apiConfig = config;
}

function getApiConfig(): ApiConfig {
  if (!apiConfig) throw new Error('configureApi must be called before the first request');
  return apiConfig;
}

export function getServerUrl(): string {
  return getApiConfig().serverUrl;
}

function isProblem(body: unknown): body is Schemas['Problem'] {
  return typeof body === 'object' && body !== null && 'code' in body && 'status' in body;
}

async function sendWithTimeout<Data>(
  sendRequest: (api: ApiClient) => Promise<ApiResult<Data>>,
  { accessToken, createHeaders }: CallOptions,
): Promise<ApiResult<Data>> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const api = createClient<paths>({
    baseUrl: getServerUrl(),
    headers: { Authorization: accessToken && `Bearer ${accessToken}` },
    signal: controller.signal,
  });
  api.use({
    async onRequest({ request }) {
      const headers = (await createHeaders?.(request)) ?? {};
      for (const [name, value] of Object.entries(headers)) request.headers.set(name, value);
    },
  });
  try {
    return await sendRequest(api);
  } catch (error) {
    getApiConfig().onUnreachable();
    const code = controller.signal.aborted ? 'request_timeout' : 'network_unreachable';
    throw new ApiError(code, { detail: String(error) });
  } finally {
    clearTimeout(timer);
  }
}

/** Sends one request and returns its body. Every failure is thrown as an `ApiError`. */
export async function callApi<Data>(
  sendRequest: (api: ApiClient) => Promise<ApiResult<Data>>,
  options: CallOptions = {},
): Promise<Data> {
  const accessToken = options.accessToken ?? getApiConfig().getAccessToken();
  const { data, error, response } = await sendWithTimeout(sendRequest, { ...options, accessToken });
  return unwrapResponse({ status: response.status, data, error }, accessToken);
}

export type ResponseSummary<Data> = { status: number; data?: Data; error?: unknown };

/** Returns the data of a response to a request with `accessToken`, or throws its `ApiError`. */
export function unwrapResponse<Data>(
  { status, data, error }: ResponseSummary<Data>,
  accessToken: string | undefined,
): Data {
  const { getAccessToken, onUnauthenticated } = getApiConfig();
  if (status >= 200 && status < 300) return data as Data;

  if (!isProblem(error)) {
    throw new ApiError('service_unavailable', {
      detail: `status=${status} without a problem body`,
    });
  }
  // A late response to an earlier session must not end the current one.
  const isCurrentSession = accessToken !== undefined && accessToken === getAccessToken();
  if (status === 401 && isCurrentSession) onUnauthenticated();
  throw ApiError.fromProblem(error);
}
