import { constants as zlib } from 'node:zlib';
import { API_MARK_HEADER } from '@dutylane/domain/api/headers';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import { json, type RequestHandler, urlencoded } from 'express';
import helmet from 'helmet';
import type { Log } from '../log';
import type { Settings } from '../settings';
import { invalidField } from './refusal';

const MAX_BODY = '200kb';
const MAX_NESTING = 10;

/** Logs the route's pattern, never its address: paths and query strings can hold secrets. */
function logRequests(log: Log): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.once('finish', () => {
      const route = (request.route as { path: string } | undefined)?.path;
      const ms = Math.round(performance.now() - startedAt);
      log.info({ method: request.method, route, status: response.statusCode, ms }, 'request');
    });
    next();
  };
}

/** Browsers hold a form's redirect to `form-action` too, so the app's address must be listed. */
function securityHeaders({ signInRedirects }: Settings): RequestHandler {
  const appSources = signInRedirects
    .map((redirect) => new URL(redirect))
    .map((url) => (url.protocol.startsWith('http') ? url.origin : url.protocol));
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: ["'self'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
        formAction: ["'self'", ...appSources],
      },
    },
  });
}

const markAnswers: RequestHandler = (_request, response, next) => {
  response.setHeader(API_MARK_HEADER, '1');
  response.setHeader('Cache-Control', 'no-store');
  next();
};

/** Drops keys such as "toString" and "__proto__", which would shadow what every object inherits. */
function withoutInheritedKeys(key: string, value: unknown): unknown {
  return key in Object.prototype ? undefined : value;
}

function nestsDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => nestsDeeperThan(levels - 1, inner));
}

/** Code that walks a body, JSON.stringify included, would run out of stack on a deep one. */
const refuseDeepNesting: RequestHandler = (request, _response, next) => {
  if (nestsDeeperThan(MAX_NESTING, request.body)) {
    throw invalidField('unreadable', null, `The body can nest at most ${MAX_NESTING} levels deep.`);
  }
  next();
};

export function useMiddleware(server: NestExpressApplication, settings: Settings, log: Log): void {
  server.set('trust proxy', settings.trustedProxies);
  server.set('etag', false);
  server.use(
    logRequests(log),
    securityHeaders(settings),
    markAnswers,
    // The lightest levels: JSON shrinks nearly as much, in a fraction of the time.
    compression({ level: 1, brotli: { params: { [zlib.BROTLI_PARAM_QUALITY]: 1 } } }),
    json({ limit: MAX_BODY, reviver: withoutInheritedKeys }),
    refuseDeepNesting,
  );
  server.use(['/auth', '/account'], urlencoded({ limit: MAX_BODY }));
}
