import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PRIVACY_PAGE_PATH, TERMS_PAGE_PATH } from '@forthright/core';
import type { FastifyInstance } from 'fastify';

const PAGES_DIRECTORY = path.join(__dirname, '..', 'pages');

const STATIC_FILES = [
  { urlPath: PRIVACY_PAGE_PATH, fileName: 'privacy.html', mediaType: 'text/html' },
  { urlPath: TERMS_PAGE_PATH, fileName: 'terms.html', mediaType: 'text/html' },
  { urlPath: '/pages.css', fileName: 'pages.css', mediaType: 'text/css' },
];

export function addPageRoutes(server: FastifyInstance): void {
  for (const { urlPath, fileName, mediaType } of STATIC_FILES) {
    const content = readFileSync(path.join(PAGES_DIRECTORY, fileName));
    const headers = {
      'content-type': `${mediaType}; charset=utf-8`,
      'cache-control': 'public, max-age=3600',
      'content-security-policy': "default-src 'none'; style-src 'self'",
    };
    server.get(urlPath, (_request, reply) => reply.headers(headers).send(content));
  }
}
