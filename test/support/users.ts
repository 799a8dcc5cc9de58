import { randomUUID } from 'node:crypto';
import { MAX_STROKES_PER_PAGE, type Room, type SignInResponse, type Stroke, type StrokePage } from '@halfsies/shared';
import { computeSha256Hex } from '../../apps/server/src/lib/sha256';

export type HttpResponse<Body> = { status: number; headers: Headers; body: Body };
export type TestUser = ReturnType<typeof createTestUser>;

export async function sendHttpRequest<Body = unknown>(
  url: string,
  method: string,
  body?: unknown,
  token?: string,
): Promise<HttpResponse<Body>> {
  const headers = new Headers();
  if (token !== undefined) headers.set('authorization', `Bearer ${token}`);
  if (body !== undefined) headers.set('content-type', 'application/json');
  const response = await fetch(url, { method, headers, body: JSON.stringify(body) });
  const text = await response.text();
  return { status: response.status, headers: response.headers, body: (text ? JSON.parse(text) : undefined) as Body };
}

function getSuccessBody<Body>({ status, body }: HttpResponse<Body>): Body {
  if (status >= 300) throw new Error(`Unexpected HTTP status ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** An HTTP client for one session. `request` returns any status; the other methods throw unless it is 2xx. */
export function createTestUser(
  serverUrl: string,
  { id, displayName, token }: { id: string; displayName: string; token: string },
) {
  function request<Body = unknown>(method: string, path: string, body?: unknown) {
    return sendHttpRequest<Body>(serverUrl + path, method, body, token);
  }

  async function fetchStrokePage(code: string, afterRev: number, limit = MAX_STROKES_PER_PAGE): Promise<StrokePage> {
    return getSuccessBody(await request<StrokePage>('GET', `/rooms/${code}/strokes?after=${afterRev}&limit=${limit}`));
  }

  /** Returns the room's strokes in paint order. */
  async function fetchAllStrokes(code: string): Promise<Stroke[]> {
    const strokesById = new Map<string, Stroke>();
    let page: Pick<StrokePage, 'strokes' | 'rev' | 'more'> = { strokes: [], rev: 0, more: true };
    while (page.more) {
      page = await fetchStrokePage(code, page.rev);
      for (const stroke of page.strokes) strokesById.set(stroke.id, stroke);
    }
    return [...strokesById.values()].sort((first, second) => first.order - second.order);
  }

  return {
    serverUrl,
    id,
    displayName,
    token,
    request,
    fetchStrokePage,
    fetchAllStrokes,
    createRoom: async () => getSuccessBody(await request<Room>('POST', '/rooms')),
    joinRoom: async (code: string) => getSuccessBody(await request<Room>('POST', '/rooms/join', { code })),
  };
}

/** Signs in through the stand-in provider. Without `subject`, the account is new. */
export async function signIn(serverUrl: string, name: string, subject: string = randomUUID()): Promise<TestUser> {
  const nonce = randomUUID();
  const claims = { sub: subject, name, nonce: computeSha256Hex(nonce) };
  const { idToken } = getSuccessBody(
    await sendHttpRequest<{ idToken: string }>(`${serverUrl}/dev/id-token`, 'POST', claims),
  );
  const { token, user } = getSuccessBody(
    await sendHttpRequest<SignInResponse>(`${serverUrl}/auth/google`, 'POST', { idToken, nonce }),
  );
  return createTestUser(serverUrl, { ...user, token });
}
