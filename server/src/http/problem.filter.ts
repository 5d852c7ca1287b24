import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException } from '@nestjs/common';
import type { Response } from 'express';
import { isDuplicate, isUnavailable } from '../database/errors';
import { Log, loggable } from '../log';
import { errorPageOf, sendPage } from '../pages/form-page';
import { conflict, invalidField, notFound, Refusal } from './refusal';

/** Nest, Express and the body parsers mark the errors that are the request's fault with a status. */
function statusOf(error: Error): number | undefined {
  if (error instanceof HttpException) return error.getStatus();
  return 'status' in error && typeof error.status === 'number' ? error.status : undefined;
}

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof Error) {
    const status = statusOf(error);
    if (status === 404) return notFound('address');
    if (status === 413)
      return new Refusal(
        413,
        'too_large',
        'That is too large to send. Files can have 10 MB, and other requests 200 kB.',
      );
    if (status && status < 500)
      return invalidField('unreadable', null, 'The request cannot be read.');
    if (isDuplicate(error)) return conflict('already_exists', 'That record already exists.');
    if (isUnavailable(error))
      return new Refusal(503, 'unavailable', 'The server is busy. Try again shortly.');
  }
  return new Refusal(500, 'server_error', 'Something went wrong on the server.');
}

function sendProblem(response: Response, refusal: Refusal): void {
  if (refusal.status === 401) response.set('WWW-Authenticate', 'Bearer');
  response.status(refusal.status).type('json').json(refusal.problem);
}

/** Gives every error the API's one shape. */
@Catch()
export class ProblemFilter implements ExceptionFilter {
  constructor(private readonly log: Log) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const refusal = refusalFor(error);
    if (refusal.status >= 500) this.log.error(loggable(error), 'request failed');

    const response = host.switchToHttp().getResponse<Response>();
    if (response.headersSent) {
      // Only a cut connection can still tell the client that what it has is not the whole answer.
      response.destroy();
      return;
    }
    const page = errorPageOf(response);
    if (page) sendPage(response, page, refusal);
    else sendProblem(response, refusal);
  }
}
