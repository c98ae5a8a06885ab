import {
  endpointUrl,
  errorBodySchema,
  type Endpoint,
  type EndpointInput,
  type EndpointReply,
  type ErrorBody,
} from '@rigdeck/contract';
import { Agent, fetch } from 'undici';

type HeaderMap = Record<string, string>;
type Input<E extends Endpoint> = EndpointInput<E> & { headers?: HeaderMap };
type Args<E extends Endpoint> = object extends Input<E> ? [input?: Input<E>] : [input: Input<E>];

/** Calls a server over real TLS, and holds every reply against the contract. */
export class ApiClient {
  private readonly dispatcher: Agent;

  constructor(
    readonly url: string,
    readonly ca: string,
    private readonly usualHeaders: () => HeaderMap | Promise<HeaderMap> = () => ({}),
  ) {
    this.dispatcher = new Agent({ connect: { ca } });
  }

  /** The same client with other headers on every request. */
  with(headers: HeaderMap) {
    return new ApiClient(this.url, this.ca, async () => ({
      ...(await this.usualHeaders()),
      ...headers,
    }));
  }

  async fetch(path: string, init: { method?: string; body?: string; headers?: HeaderMap } = {}) {
    const headers = { ...(await this.usualHeaders()), ...init.headers };
    const { dispatcher } = this;
    return fetch(new URL(path, this.url), { ...init, headers, dispatcher, redirect: 'manual' });
  }

  /** Resolves whatever the status, with either `body` or `error`. */
  async attempt<E extends Endpoint>(endpoint: E, ...[input]: Args<E>) {
    const { body, headers, ...parts } = (input ?? {}) as { body?: unknown; headers?: HeaderMap };
    const response = await this.fetch(endpointUrl(endpoint, parts), {
      method: endpoint.method,
      body: JSON.stringify(body),
      headers: { 'content-type': 'application/json', ...headers },
    });
    const text = await response.text();
    const json: unknown = text ? JSON.parse(text) : undefined;
    (endpoint.replies[response.status] ?? errorBodySchema).parse(json);
    return {
      status: response.status,
      headers: response.headers,
      body: (response.ok ? json : undefined) as EndpointReply<E>,
      error: response.ok ? undefined : (json as ErrorBody).error,
    };
  }

  /** Resolves with the reply, and throws on a refusal. */
  async call<E extends Endpoint>(endpoint: E, ...args: Args<E>) {
    const { status, body, error } = await this.attempt(endpoint, ...args);
    if (error) throw new Error(`${endpoint.path} gave ${status} ${JSON.stringify(error)}`);
    return body;
  }
}
