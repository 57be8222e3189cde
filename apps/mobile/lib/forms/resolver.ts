import { type FieldErrors, type FieldValues, get, type Resolver, set } from 'react-hook-form';
import * as v from 'valibot';

/**
 * Validates a form with `schema`, keeping each field's first message. The published resolver would bundle both
 * libraries a second time, in their CommonJS builds.
 */
export function createResolver<Values extends FieldValues, Output>(
  schema: v.GenericSchema<Values, Output>,
): Resolver<Values, unknown, Output> {
  return (values) => {
    const result = v.safeParse(schema, values);
    if (result.success) return { values: result.output, errors: {} };
    const errors: FieldErrors<Values> = {};
    for (const issue of result.issues) {
      const path = v.getDotPath(issue) ?? 'root';
      if (!get(errors, path)) set(errors, path, { type: issue.type, message: issue.message });
    }
    return { values: {}, errors };
  };
}
