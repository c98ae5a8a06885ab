import {
  type Endpoint,
  type EndpointReply,
  endpointUrl,
  errorBodySchema,
  SECOND,
  serverApi,
  WEB_CLIENT_HEADER,
} from '@rigdeck/contract';
import { create as createClient, isAxiosError, isCancel } from 'axios';
import { Platform } from 'react-native';
import { useConnectivity } from '@/stores/connectivity';
import { ApiError } from './api-error';
import { currentLocale } from './i18n';
import { serverOrigin } from './server-address';

export const httpClient = createClient({ timeout: 20 * SECOND, validateStatus: null });

export interface RequestParts {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  signal?: AbortSignal;
}

// Coming back online reads everything again, so one dead route among live ones would loop. While a
// route keeps failing, only the periodic health probe brings the app back.
const missesByPath = new Map<string, number>();

function noteAnswer({ path }: Endpoint): void {
  if (path === serverApi.health.path) missesByPath.clear();
  missesByPath.delete(path);
  if ([...missesByPath.values()].every((misses) => misses < 2)) {
    useConnectivity.setState({ serverAnswers: true });
  }
}

/**
 * A phone puts the system's own error text in the reply's place, and gives no code. Android's is in
 * English and iOS's in the phone's language. A browser tells a page nothing.
 */
function isCertificateError(cause: unknown): boolean {
  return isAxiosError(cause) && /certifica/i.test(cause.request?.responseText ?? '');
}

function noAnswer({ path }: Endpoint, cause?: unknown): ApiError {
  missesByPath.set(path, (missesByPath.get(path) ?? 0) + 1);
  useConnectivity.setState({ serverAnswers: false });
  return new ApiError(null, {
    code: 'network',
    message: 'The server did not answer.',
    badCertificate: isCertificateError(cause),
  });
}

/** One request, with no refresh and no retry. Features use `callApi`. */
export async function sendRequest<E extends Endpoint>(
  endpoint: E,
  parts: RequestParts = {},
  accessToken?: string,
): Promise<EndpointReply<E>> {
  const origin = serverOrigin();
  if (!origin) throw noAnswer(endpoint);
  const { status, data } = await httpClient
    .request({
      method: endpoint.method,
      baseURL: origin,
      url: endpointUrl(endpoint, parts),
      data: parts.body,
      signal: parts.signal,
      headers: {
        'Accept-Language': currentLocale(),
        // Left alone, axios calls an empty POST a form, which the server does not take.
        'Content-Type': parts.body === undefined ? false : 'application/json',
        [WEB_CLIENT_HEADER.name]: Platform.select({ web: WEB_CLIENT_HEADER.value }),
        Authorization: accessToken && `Bearer ${accessToken}`,
      },
    })
    .catch((cause: unknown) => Promise.reject(isCancel(cause) ? cause : noAnswer(endpoint, cause)));

  const succeeded = status === 204 || (status < 300 && typeof data === 'object');
  const refusal = succeeded ? undefined : errorBodySchema.safeParse(data).data?.error;
  // A proxy's error page or a Wi-Fi portal is not our server answering.
  if (!succeeded && !refusal) throw noAnswer(endpoint);
  noteAnswer(endpoint);
  if (refusal) throw new ApiError(status, refusal);
  return status === 204 ? (undefined as EndpointReply<E>) : data;
}
