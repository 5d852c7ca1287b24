import { MAX_FILE_BYTES } from '@dutylane/domain/spreadsheets/import';
import { Body } from '@nestjs/common';
import { raw, type RequestHandler } from 'express';
import { invalidField } from '../http/refusal';

const readBytes = raw({ type: 'text/*', limit: MAX_FILE_BYTES });

/** A request with no token is about to be refused, so its body is not kept in memory. */
export const readCsvBody: RequestHandler = (request, response, next) => {
  if (request.get('authorization')) readBytes(request, response, next);
  else next();
};

/** Hands a handler the bytes that `readCsvBody` read. */
export function CsvBody(): ParameterDecorator {
  return Body({
    transform(body: unknown) {
      if (Buffer.isBuffer(body)) return body;
      throw invalidField('not_csv', 'file', 'Send the file itself as the body, as text/csv.');
    },
  });
}
