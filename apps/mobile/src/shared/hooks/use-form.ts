import { checkInput, type FieldProblems } from '@rigdeck/contract';
import { useRef, useState } from 'react';
import type { z } from 'zod';
import { ApiError, describeError, type FailureCode } from '@/lib/api-error';
import { useLocale } from '@/lib/i18n';

type TextKey<Values> = { [K in keyof Values]: Values[K] extends string ? K : never }[keyof Values] &
  string;

interface FormOptions<Values, Schema extends z.ZodType> {
  /** Usually the body of the endpoint that the form posts to. */
  schema: Schema;
  initial: Values;
  /** When what is typed differs from what the schema takes, as with numbers. */
  toInput?: (values: Values) => unknown;
  /** Refusals that belong under a field, such as `{ wrong_password: 'password' }`. */
  fieldOfError?: Partial<Record<FailureCode, keyof Values & string>>;
  onSubmit: (checked: z.output<Schema>) => Promise<unknown>;
  /** For a form that stays open after it is saved. */
  resetsOnSuccess?: boolean;
}

export interface Form<Values> {
  values: Values;
  /** By field path, such as `pools.0.url`. */
  errors: FieldProblems;
  /** What went wrong, when no field shows it. */
  formError: string | null;
  /** What the last submit threw. */
  failure: unknown;
  busy: boolean;
  dirty: boolean;
  set: <Name extends keyof Values & string>(name: Name, value: Values[Name]) => void;
  /** Spread it on a TextField. */
  field: (name: TextKey<Values>) => {
    value: string;
    error: string | undefined;
    onChangeText: (text: string) => void;
  };
  submit: () => Promise<void>;
}

const rootOf = (path: string): string => path.replace(/\..*/, '');

export function useForm<Values extends object, Schema extends z.ZodType>({
  schema,
  initial,
  toInput,
  fieldOfError,
  onSubmit,
  resetsOnSuccess,
}: FormOptions<Values, Schema>): Form<Values> {
  const locale = useLocale();
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState<FieldProblems>({});
  const [failed, setFailed] = useState<{ error: unknown; underField: boolean } | null>(null);
  const [busy, setBusy] = useState(false);
  // Two taps can land before `busy` is drawn.
  const submitting = useRef(false);

  const set: Form<Values>['set'] = (name, value) => {
    setValues((before) => ({ ...before, [name]: value }));
    setErrors((before) =>
      Object.fromEntries(Object.entries(before).filter(([path]) => rootOf(path) !== name)),
    );
  };

  const showFailure = (error: unknown): void => {
    const refusal = error instanceof ApiError ? error : null;
    // A wait is about the whole form, which counts it down.
    const name = refusal && !refusal.retryAfterS && fieldOfError?.[refusal.code];
    const named = refusal?.fields ?? {};
    const fields =
      name && Object.keys(named).length === 0 ? { [name]: describeError(error, locale) } : named;
    setErrors(fields);
    setFailed({ error, underField: Object.keys(fields).some((path) => rootOf(path) in values) });
  };

  const submit = async (): Promise<void> => {
    if (submitting.current) return;
    const checked = checkInput(schema, toInput ? toInput(values) : values, locale);
    setFailed(null);
    setErrors(checked.ok ? {} : checked.fields);
    if (!checked.ok) return;
    submitting.current = true;
    setBusy(true);
    await onSubmit(checked.value).then(() => {
      // What was typed while it was being saved stays.
      if (resetsOnSuccess) setValues((now) => (now === values ? initial : now));
    }, showFailure);
    submitting.current = false;
    setBusy(false);
  };

  const strayProblem = Object.entries(errors).find(([path]) => !(rootOf(path) in values))?.[1];
  return {
    values,
    errors,
    formError:
      strayProblem ?? (failed && !failed.underField ? describeError(failed.error, locale) : null),
    failure: failed?.error,
    busy,
    dirty: JSON.stringify(values) !== JSON.stringify(initial),
    set,
    field: (name) => ({
      value: values[name] as string,
      error: errors[name],
      onChangeText: (text) => set(name, text as Values[typeof name]),
    }),
    submit,
  };
}
