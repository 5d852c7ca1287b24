import type { Problem } from '@dutylane/domain/api/problem';
import { useRoute } from '@react-navigation/native';
import type { FormikValues } from 'formik';
import { useEffect, useRef, useState } from 'react';
import { useAccountStores } from '../../context/account';
import type { Retry } from '../../navigation/routes';
import type { Change, Origin } from '../../services/change';
import { valuesForRetry } from '../../stores/outbox-entry';
import { useOrigin, useSubmit } from './useChange';
import { type Form, type FormOptions, type SaveResult, useForm } from './useForm';

interface ChangeContext<Values, Input> extends Origin {
  values: Values;
  /** What the server last said of these very values. */
  standingRefusal: Problem | undefined;
  /** For an edit: the fields that the person changed, and the version that they started from. */
  edit: Partial<Input> & { version?: number };
}

interface QueuedFormOptions<Values, Input> extends FormOptions<Values, Input> {
  /** The record that is being edited, if any. */
  edited?: { version: number };
  change: (input: Input, context: ChangeContext<Values, Input>) => Change;
  photos?: (context: ChangeContext<Values, Input>) => Change[];
  /** A last question before saving. Anything but null stops the save. */
  beforeSave?: (context: ChangeContext<Values, Input>) => Promise<SaveResult>;
  savedMessage: string;
}

function changedFields<Fields extends object>(before: object, after: Fields): Partial<Fields> {
  const original = new Map(Object.entries(before));
  const changed = Object.entries(after).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(original.get(key)),
  );
  return Object.fromEntries(changed) as Partial<Fields>;
}

function useHasUnmounted(): () => boolean {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return () => !isMounted.current;
}

/**
 * A form that saves through the outbox. Opened with `retryOf`, it is filled from that refused entry
 * and the edits behind it, and takes their place. An edit sends only what changed, so it never undoes
 * someone else's other change.
 */
export function useQueuedForm<Values extends FormikValues, Input extends object>(
  options: QueuedFormOptions<Values, Input>,
): Form<Values> {
  const { edited, schema, toInput = (values) => values } = options;
  const route = useRoute();
  const { retryOf, ...params } = (route.params ?? {}) as Retry;
  const { outbox, cache } = useAccountStores();
  const refused = outbox.entries.find(retryOf);
  const retriedValues = refused && valuesForRetry(refused, outbox.entries.all);
  const submit = useSubmit();
  const newOrigin = useOrigin();
  const hasFormClosed = useHasUnmounted();

  const [opened] = useState({ values: options.initialValues, version: edited?.version });
  // Once the person has been told of someone else's change, saving again goes on top of it.
  const [knowsOfConflict, setKnowsOfConflict] = useState(false);

  async function noteConflict(problem: Problem): Promise<Problem> {
    if (problem.code === 'changed_meanwhile') {
      await cache.refreshWatched();
      setKnowsOfConflict(true);
    }
    return problem;
  }

  async function save(
    input: Input,
    values: Values,
    standingRefusal: Problem | undefined,
  ): Promise<SaveResult> {
    const openingInput = schema.cast(toInput(opened.values), { assert: false });
    const version = knowsOfConflict ? edited?.version : opened.version;
    const origin = newOrigin();
    const context = {
      ...origin,
      id: refused?.record?.id ?? origin.id,
      values,
      standingRefusal,
      edit: { ...changedFields(openingInput, input), version },
    };
    const objection = await options.beforeSave?.(context);
    if (objection) return objection === 'held' ? objection : noteConflict(objection);

    const outcome = await submit(
      {
        change: options.change(input, context),
        photos: options.photos?.(context),
        form: {
          screen: route.name,
          params,
          values: edited ? changedFields(opened.values, values) : values,
        },
        replaces: retryOf,
        hasFormClosed,
      },
      options.savedMessage,
    );

    return outcome.status === 'refused' ? noteConflict(outcome.problem) : null;
  }

  return useForm({
    ...options,
    initialValues: { ...options.initialValues, ...retriedValues },
    initialRefusal: refused?.refusal,
    save,
  });
}
