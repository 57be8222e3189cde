import { miniSerializeError, type SerializedError } from '@reduxjs/toolkit';

import type { AppContext } from '../appContext';

export type QueryFunction<Argument, Data> = (
  argument: Argument,
  api: { extra: unknown },
) => Promise<{ data: Data } | { error: SerializedError }>;

/** Turns `load` into a `queryFn`, which must report a failure as a value. */
export function createQueryFunction<Argument, Data>(
  load: (context: AppContext, argument: Argument) => Promise<Data>,
): QueryFunction<Argument, Data> {
  return async (argument, { extra }) => {
    try {
      return { data: await load(extra as AppContext, argument) };
    } catch (error) {
      return { error: miniSerializeError(error) };
    }
  };
}
