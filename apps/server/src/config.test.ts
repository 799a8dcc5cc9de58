import { expect, it } from 'vitest';
import { parseConfig } from './config';

const REQUIRED = {
  DATABASE_URL: 'postgres://db/halfsies',
  PUBLIC_URL: 'https://halfsies.example/',
  GOOGLE_CLIENT_ID: 'id',
};

it('trusts no proxy and allows no other origin by default', () => {
  expect(parseConfig(REQUIRED)).toMatchObject({ TRUST_PROXY: [], CORS_ORIGINS: [] });
});

it('reduces PUBLIC_URL to its origin', () => {
  expect(parseConfig(REQUIRED).PUBLIC_URL).toBe('https://halfsies.example');
});

it('treats an empty variable as unset', () => {
  expect(parseConfig({ ...REQUIRED, REDIS_URL: '', PORT: '' }, { PORT: '4000' }).PORT).toBe(4000);
});

it('splits a list at commas', () => {
  expect(parseConfig({ ...REQUIRED, TRUST_PROXY: 'loopback, 10.0.0.0/8' }).TRUST_PROXY).toEqual([
    'loopback',
    '10.0.0.0/8',
  ]);
});

it.each([
  ['PUBLIC_URL', 'halfsies.example'],
  ['PUBLIC_URL', 'https://halfsies.example/app'],
  ['DATABASE_URL', 'mysql://db/halfsies'],
  ['PORT', 'http'],
  ['TRUST_PROXY', 'true'],
  ['METRICS_TOKEN', 'short'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED, [name]: value })).toThrow(`${name}:`);
});
