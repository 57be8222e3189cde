/** The part of an RTK Query result that decides between a skeleton, an error and the content. */
export interface QueryState {
  isLoading: boolean;
  isError: boolean;
  refetch: () => unknown;
}

export function combineQueries(...queries: QueryState[]): QueryState {
  return {
    isLoading: queries.some((query) => query.isLoading),
    isError: queries.some((query) => query.isError),
    refetch: () => queries.filter((query) => query.isError).forEach((query) => query.refetch()),
  };
}
