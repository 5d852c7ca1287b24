import type { Problem, Violation } from '@dutylane/domain/api/problem';
import { validate } from '@dutylane/domain/api/validate';
import { usePreventRemove } from '@react-navigation/native';
import {
  type FormikContextType,
  type FormikErrors,
  type FormikValues,
  useFormik,
  useFormikContext,
} from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Schema } from 'yup';
import { useRuntime } from '../../context/runtime';
import { useStack } from '../../navigation/routes';
import type { Command } from '../../services/change';
import { useSendCommand } from './useCommand';

export interface FormOptions<Values, Input> {
  initialValues: Values;
  /** The same schema that the server reads the request with. */
  schema: Schema<Input>;
  /** For forms whose fields are not the request's, such as an amount that is typed as text. */
  toInput?: (values: Values) => object;
  /** Rules beyond the schema. */
  check?: (input: Input) => Violation[];
  /** Runs once the form is saved. It goes back by default. */
  onDone?: () => void;
}

export interface Form<Values> extends FormikContextType<Values> {
  /** Closes the form without asking about what was typed. */
  finish: () => void;
}

/** Null when all went well, and `held` when the person chose not to go ahead. */
export type SaveResult = Problem | 'held' | null;

/** Kept in Formik's status. A refusal is about the values that were sent, and lapses when they change. */
interface Refused {
  problem: Problem;
  values: unknown;
}

export function refusalOf({
  status,
  values,
}: {
  status?: unknown;
  values: unknown;
}): Problem | undefined {
  const refused = status as Refused | undefined;
  return refused && JSON.stringify(refused.values) === JSON.stringify(values)
    ? refused.problem
    : undefined;
}

/** The codes of a refusal that holds nothing but warnings. Saving again overrides them. */
export function warningCodes(refusal: Problem | undefined): string[] {
  const violations = refusal?.violations ?? [];
  return violations.every(({ overridable }) => overridable)
    ? violations.map(({ code }) => code)
    : [];
}

/** The server's refusal of the surrounding form, if it still stands. */
export function useRefusal(): Problem | undefined {
  return refusalOf(useFormikContext());
}

function useAskBeforeLeaving(hasUnsavedInput: boolean, isSaving: boolean): void {
  const { device } = useRuntime();
  const navigation = useStack();
  usePreventRemove(hasUnsavedInput || isSaving, ({ data }) => {
    if (isSaving) return;
    const question = {
      title: 'Discard your changes?',
      message: 'They have not been saved.',
      action: 'Discard',
      destructive: true,
    };
    void device.confirm(question).then((discard) => discard && navigation.dispatch(data.action));
  });
}

/** A Formik form that validates with a domain schema, shows refusals, and asks before input is lost. */
export function useForm<Values extends FormikValues, Input>(
  options: FormOptions<Values, Input> & {
    save: (
      input: Input,
      values: Values,
      standingRefusal: Problem | undefined,
    ) => Promise<SaveResult>;
    initialRefusal?: Problem;
  },
): Form<Values> {
  const {
    initialValues,
    initialRefusal,
    schema,
    toInput = (values) => values,
    check,
    save,
  } = options;
  const navigation = useStack();
  const [opening] = useState(initialValues);
  const [isDone, setDone] = useState(false);

  const formik: FormikContextType<Values> = useFormik<Values>({
    initialValues: opening,
    initialStatus: initialRefusal && { problem: initialRefusal, values: opening },
    validate(values) {
      const result = validate(schema, toInput(values));
      const violations = result.valid ? (check?.(result.value) ?? []) : result.violations;
      return Object.fromEntries(
        violations.map(({ field, message }) => [field, message]),
      ) as FormikErrors<Values>;
    },
    async onSubmit(values, { setStatus }) {
      const result = await save(
        schema.cast(toInput(values), { stripUnknown: true }),
        values,
        refusalOf(formik),
      );
      if (result === null) setDone(true);
      else if (result !== 'held') setStatus({ problem: result, values } satisfies Refused);
    },
  });

  useAskBeforeLeaving(formik.dirty && !isDone, formik.isSubmitting && !isDone);
  // Leaving waits for a render, by which time the guard above has let go.
  const leave = useEffectEvent(options.onDone ?? (() => navigation.goBack()));
  useEffect(() => {
    if (isDone) leave();
  }, [isDone]);

  return { ...formik, finish: () => setDone(true) };
}

/** A form that needs a connection, and so is never queued. */
export function useOnlineForm<Values extends FormikValues, Input, Answer>(
  options: FormOptions<Values, Input> & {
    command: (input: Input) => Command<Answer>;
    savedMessage: string;
  },
): Form<Values> {
  const { messages } = useRuntime();
  const sendCommand = useSendCommand();
  return useForm({
    ...options,
    async save(input) {
      const reply = await sendCommand(options.command(input));
      if (!reply.ok) return reply.problem;
      messages.sayDone(options.savedMessage);
      return null;
    },
  });
}
