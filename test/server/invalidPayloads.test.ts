import {
  DEVICE_EVENT_SCHEMAS,
  ERROR_MESSAGES,
  joinRequestSchema,
  renameRequestSchema,
  savedColorRequestSchema,
} from '@halfsies/shared';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createDraft } from '../support/strokes';
import { createActiveRoom, startFileServer } from './fixtures';

const server = await startFileServer();
const SEED = 20_270_108;

const edgeValue = fc.constantFrom(
  undefined,
  null,
  '',
  '\0',
  '\uD800',
  -1,
  0.5,
  65,
  2 ** 31,
  1e308,
  [],
  [1, 2],
  [[1, 2, 3]],
  {},
  'x'.repeat(5_000),
);
const anyValue = fc.oneof(edgeValue, fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' }));

/** Arbitrary values, and `validPayload` with one field replaced. `schema` filters out those that are still valid. */
function generateInvalidPayloads(validPayload: object, schema?) {
  const mutations = Object.keys(validPayload).map((key) =>
    anyValue.map((value) => ({ ...validPayload, [key]: value })),
  );
  return fc.oneof(anyValue, ...mutations).filter((payload) => !schema?.safeParse(payload).success);
}

/** Runs `property` for generated inputs, then checks that the room is unchanged and still accepts a stroke. */
async function assertRoomUnaffected({ code, host, guest }, inputs, property) {
  const readState = async () => [
    await host.fetchStrokePage(code, 0),
    (await host.joinRoom(code)).members.map((member) => member.displayName),
  ];
  const initialState = await readState();
  guest.broadcasts.length = 0;

  await fc.assert(fc.asyncProperty(inputs, property), { seed: SEED, numRuns: 100 });

  await guest.flushBroadcasts();
  expect(guest.broadcasts).toEqual([]);
  expect(await readState()).toEqual(initialState);
  await host.storeStroke();
}

function assertClientError({ status, body }) {
  expect([400, 401, 404, 413]).toContain(status);
  expect(body).toEqual({ code: expect.toBeOneOf(Object.keys(ERROR_MESSAGES)), message: expect.stringMatching(/\w/) });
}

describe('socket events', () => {
  it.each(Object.entries(DEVICE_EVENT_SCHEMAS))('refuses generated payloads of %s', async (name, schema) => {
    const fixture = await createActiveRoom(server);
    const validPayload = schema.parse({ ...(await fixture.host.startStroke()), from: 3, status: 'undone' });
    await assertRoomUnaffected(fixture, generateInvalidPayloads(validPayload, schema), async (payload) => {
      expect(await fixture.host.sendEvent(name, payload)).toMatchObject({ ok: false, code: 'invalid_payload' });
    });
  });

  it.each([
    { size: 0 },
    { size: 65 },
    { opacity: 1.5 },
    { color: 'red' },
    { brush: 'crayon' },
    { id: '1' },
    { seed: 0.5 },
    { points: [1, 2] },
    { points: Buffer.from([1, 2, 3]) },
  ])('names the field in its refusal of %o', async (fields) => {
    const { host } = await createActiveRoom(server);
    const { message } = await host.sendEvent('stroke:end', createDraft(host.room, fields));
    expect(message).toContain(`(${Object.keys(fields)[0]}:`);
  });

  it.each(['unknown', '__proto__', 'error', 42])('refuses the event name %s', async (name) => {
    const { host } = await createActiveRoom(server);
    expect(await host.sendEvent(name, {})).toMatchObject({ ok: false, code: 'invalid_payload' });
  });

  it('keeps the socket after events without a payload or with a non-function callback', async () => {
    const { host } = await createActiveRoom(server);
    for (const name of Object.keys(DEVICE_EVENT_SCHEMAS)) {
      host.socket.emit(name);
      host.socket.emit(name, null, 'not a function');
    }
    expect(await host.sendEvent('stroke:end', createDraft(host.room))).toMatchObject({ ok: true, rev: 1 });
  });
});

describe('HTTP routes', () => {
  it.each([
    ['POST', '/auth/google', { idToken: 'a.b.c', nonce: 'nonce' }, undefined],
    ['PATCH', '/me', { displayName: 'Ada' }, renameRequestSchema],
    ['POST', '/me/colors', { hex: '#000000' }, savedColorRequestSchema],
    ['POST', '/rooms/join', { code: 'blue-owl-17' }, joinRequestSchema],
  ])('refuses generated bodies of %s %s', async (method, path, validBody, schema) => {
    const fixture = await createActiveRoom(server);
    await assertRoomUnaffected(fixture, generateInvalidPayloads(validBody, schema), async (body) => {
      assertClientError(await fixture.host.request(method, path, body));
    });
  });

  it.each([
    ['DELETE', '/me/colors?hex=VALUE'],
    ['DELETE', '/rooms/VALUE/members/right'],
    ['DELETE', '/rooms/CODE/members/VALUE'],
    ['GET', '/rooms/VALUE/strokes'],
    ['GET', '/rooms/CODE/strokes?after=VALUE'],
    ['GET', '/rooms/CODE/strokes?limit=VALUE'],
  ])('refuses generated parameters of %s %s', async (method, template) => {
    const fixture = await createActiveRoom(server);
    const values = fc.oneof(
      fc.constantFrom('-1', '1.5', '2147483648', '%', '%00', '%ED%A0%80', 'x'.repeat(500)),
      fc.string({ unit: 'binary' }).map((text) => encodeURIComponent(`'${text}`)),
    );
    await assertRoomUnaffected(fixture, values, async (value) => {
      assertClientError(
        await fixture.host.request(method, template.replace('CODE', fixture.code).replace('VALUE', value)),
      );
    });
  });

  it.each([
    ['application/json', '{"idToken":'],
    ['application/json', '{"__proto__":{}}'],
    ['application/xml', '<token/>'],
  ])('refuses the %s body %s', async (contentType, body) => {
    const response = await fetch(`${server.url}/auth/google`, {
      method: 'POST',
      headers: { 'content-type': contentType },
      body,
    });
    assertClientError({ status: response.status, body: await response.json() });
  });

  it('stores or refuses any text as a display name', async () => {
    const user = await server.signIn('Ada');
    const names = fc.string({
      unit: fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('\0', '\uD800')),
      maxLength: 20,
    });
    const property = fc.asyncProperty(names, async (displayName) => {
      expect([200, 400]).toContain((await user.request('PATCH', '/me', { displayName })).status);
    });
    await fc.assert(property, { seed: SEED });
  });
});
