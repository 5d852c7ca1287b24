import { isId } from '@dutylane/domain/api/fields';
import { validate } from '@dutylane/domain/api/validate';
import {
  applyDecorators,
  createParamDecorator,
  type ExecutionContext,
  HttpCode,
  Param,
  Post,
  Query,
} from '@nestjs/common';
import type { Request } from 'express';
import type { Schema, SchemaDescription, SchemaObjectDescription } from 'yup';
import { invalid, invalidField, notFound, type Refusal } from './refusal';

function notJson(): Refusal {
  return invalidField('invalid', null, 'The body must be a JSON object, sent as application/json.');
}

/** The input as the schema reads it, or a 422 that names each field at fault. */
export function checked<Value>(schema: Schema<Value>, input: unknown = {}): Value {
  if (Array.isArray(input) || Buffer.isBuffer(input)) throw notJson();
  const result = validate(schema, input);
  if (!result.valid) throw invalid(result.violations);
  return result.value;
}

/** Many clients send null for an optional field that they leave unset. */
function withoutUnsetFields(body: unknown, schema: Schema<unknown>): unknown {
  if (body?.constructor !== Object || !Object.values(body).includes(null)) return body;
  const { fields } = schema.describe() as SchemaObjectDescription;
  const takesNull = (key: string): boolean =>
    (fields[key] as SchemaDescription | undefined)?.nullable === true;
  return Object.fromEntries(
    Object.entries(body).filter(([key, value]) => value !== null || takesNull(key)),
  );
}

/** A body that no parser took must not pass for an empty one: an edit would seem to have worked. */
function bodyOf(context: ExecutionContext, schema: Schema<unknown>): unknown {
  const request = context.switchToHttp().getRequest<Request>();
  const hasContent = Number(request.get('content-length')) > 0 || request.get('transfer-encoding');
  if (hasContent && request.body === undefined) throw notJson();
  return request.method === 'POST' ? withoutUnsetFields(request.body, schema) : request.body;
}

export function ValidBody(schema: Schema<unknown>): ParameterDecorator {
  const Body = createParamDecorator((_data: unknown, context) =>
    checked(schema, bodyOf(context, schema)),
  );
  return Body();
}

export function ValidQuery(schema: Schema<unknown>): ParameterDecorator {
  return Query({ transform: (query: unknown) => checked(schema, query) });
}

/** An id in the path. One that is not a UUID names no record. */
export function Id(name = 'id'): ParameterDecorator {
  return Param(name, {
    transform(id: string) {
      if (!isId(id)) throw notFound('record');
      return id.toLowerCase();
    },
  });
}

/** A POST that creates no record of its own, and so answers 200. */
export function Action(path: string): MethodDecorator {
  return applyDecorators(Post(path), HttpCode(200));
}
