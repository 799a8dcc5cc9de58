import { readFile } from 'node:fs/promises';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyReply } from 'fastify';
import { StartupError } from '../lib/errors';
import { throwNotFound } from './errorHandler';
import type { App } from './types';

const APP_ROUTES = ['/', '/sign-in', '/settings', '/privacy', '/auth/return', '/canvas/*'];
/** Expo puts an MD5 of the content into the name of every bundle and asset. */
const CONTENT_HASH_PATTERN = /[\da-f]{32}/;

async function readIndexHtml(webRoot: string): Promise<string> {
  try {
    return await readFile(path.join(webRoot, 'index.html'), 'utf8');
  } catch (error) {
    throw new StartupError(`No web build in ${webRoot}. Run "npm run build", or set WEB_ROOT.`, { cause: error });
  }
}

/** The preview is the same for every room, so fetching a link reveals nothing and needs no query. */
function addInvitePreview(indexHtml: string, publicUrl: string): string {
  const title = 'Draw with me on Halfsies';
  const tags = `<title>${title}</title>
    <meta name="robots" content="noindex" />
    <meta property="og:type" content="website" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="One canvas. Half each. Your half is waiting." />
    <meta property="og:image" content="${publicUrl}/invite-preview.png" />`;
  return indexHtml.replace(/<title>.*?<\/title>/s, tags);
}

function sendHtml(reply: FastifyReply, html: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(html);
}

function setCacheControl(reply: FastifyReply, filePath: string): void {
  const isHashed = CONTENT_HASH_PATTERN.test(path.basename(filePath));
  reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
}

export async function registerWebApp(app: App, webRoot: string, publicUrl: string): Promise<void> {
  const indexHtml = await readIndexHtml(webRoot);
  const inviteHtml = addInvitePreview(indexHtml, publicUrl);

  for (const route of APP_ROUTES) app.get(route, (_request, reply) => sendHtml(reply, indexHtml));
  app.get('/room/*', (_request, reply) => sendHtml(reply, inviteHtml));
  // A navigation gets the app, which has a screen for unknown routes.
  app.setNotFoundHandler((request, reply) =>
    request.headers.accept?.includes('text/html') ? sendHtml(reply.code(404), indexHtml) : throwNotFound(),
  );
  await app.register(fastifyStatic, {
    root: path.resolve(webRoot),
    index: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders: setCacheControl,
  });
}
