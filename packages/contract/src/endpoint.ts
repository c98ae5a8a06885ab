import type { z } from 'zod';

/**
 * Who may call an endpoint.
 * - `anySession`: also a session that waits for verification in a new country.
 * - `stepUp`: a session whose password was given in the last 10 minutes.
 * - `watch`: a session, or any script's token.
 * - `switch`: a session, or a script's token of that scope.
 */
export type Access = 'public' | 'anySession' | 'session' | 'stepUp' | 'watch' | 'switch';

/** The server's routes, the app's client and the OpenAPI document are all made from these. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each key of `params`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The content type of a reply that is text and not JSON. The server streams it. */
  textType?: string;
  /** By status. The first is the usual one. */
  replies: Record<number, z.ZodType>;
}

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type EndpointInput<E extends Endpoint> = {
  [P in Part & keyof E as P extends 'query' ? never : P]: z.input<E[P]>;
} & { [P in 'query' & keyof E]?: z.input<E[P]> };

/** What a handler gets, once checked. */
export type EndpointRequest<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };

export type EndpointReply<E extends Endpoint> = z.output<E['replies'][keyof E['replies']]>;

/** The path with its parameters and query filled in. */
export function endpointUrl(
  endpoint: Endpoint,
  { params, query }: { params?: unknown; query?: unknown } = {},
): string {
  const values = params as Record<string, string>;
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(values[name] ?? ''),
  );
  const pairs = Object.entries(query ?? {})
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}
