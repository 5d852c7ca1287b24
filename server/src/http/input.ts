import { isId } from '@dutylane/domain/api/fields';
import { validate } from '@dutylane/domain/api/validate';
import { applyDecorators, Body, HttpCode, Param, Post, Query } from '@nestjs/common';
import type { Schema } from 'yup';
import { invalid, invalidField, notFound } from './refusal';

/** The input as the schema reads it, or a 422 that names each field at fault. */
export function checked<Value>(schema: Schema<Value>, input: unknown = {}): Value {
  if (Array.isArray(input) || Buffer.isBuffer(input)) {
    throw invalidField('invalid', null, 'The body must be a JSON object.');
  }
  const result = validate(schema, input);
  if (!result.valid) throw invalid(result.violations);
  return result.value;
}

export function ValidBody(schema: Schema<unknown>): ParameterDecorator {
  return Body({ transform: (body: unknown) => checked(schema, body) });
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
