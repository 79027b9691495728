import {getFieldErrors} from '@townbell/domain/validation/fieldErrors';
import type {TFunction} from 'i18next';
import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Resolver,
  set,
  useForm,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';

import {getFieldErrorMessage} from '../format/getErrorMessage';

function createResolver<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  t: TFunction,
): Resolver<Values, unknown, Output> {
  return values => {
    const result = schema.safeParse(values);
    if (result.success) return {values: result.data, errors: {}};

    const errors: FieldErrors<Values> = {};
    for (const [path, fieldError] of Object.entries(
      getFieldErrors(result.error.issues),
    )) {
      // react-hook-form ignores an error at `root`, and would submit the form.
      set(errors, path || 'form', {
        type: fieldError.code,
        message: getFieldErrorMessage(fieldError, t),
      });
    }
    return {values: {}, errors};
  };
}

/** Returns a react-hook-form instance that `schema` validates, with translated messages. It submits the parsed output. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
) {
  const {t} = useTranslation();
  return useForm<Values, unknown, Output>({
    defaultValues,
    resolver: createResolver(schema, t),
  });
}
