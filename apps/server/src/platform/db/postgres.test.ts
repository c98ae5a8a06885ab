import pg from 'pg';
import { expect, inject, test } from 'vitest';
import { onPostgres, startTestServer } from '../../testing';
import { createDatabase } from '../../testing/throwaway-postgres';
import { securedUrl } from './postgres';

// The client is only made, never connected.
const tlsOf = (url) => new pg.Client(securedUrl(new URL(url))).ssl;

test.each([
  'postgres://db.example.com/rigdeck',
  'postgres://db.example.com/rigdeck?sslmode=disable',
  'postgres://db.example.com/rigdeck?ssl=0&sslmode=no-verify',
  'postgres://db.example.com/rigdeck?uselibpqcompat=true&sslmode=require',
  'postgres://localhost/rigdeck?host=db.example.com',
  'postgres://localhost/rigdeck?host=localhost&host=db.example.com',
])('%s is reached over verified TLS', (url) => {
  expect(tlsOf(url)).toEqual({});
});

test.each([
  'postgres://localhost/rigdeck',
  'postgres://[::1]/rigdeck',
  'postgres:///rigdeck?host=/run/postgresql',
  'postgres:///rigdeck',
])('%s stays on this computer and needs none', (url) => {
  expect(tlsOf(url)).toBe(false);
});

test.runIf(onPostgres)('a database that is not UTF-8 is refused at the start', async () => {
  const url = await createDatabase(inject('postgresUrl'), "encoding 'LATIN1' template template0");
  await expect(startTestServer({ env: { RIGDECK_DATABASE_URL: url } })).rejects.toThrow(
    /encoding is LATIN1/,
  );
});
