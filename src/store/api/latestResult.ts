interface QueryResult<Data> {
  data?: Data;
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
}

/**
 * For a query whose argument changes on screen: the previous argument's data stays, marked
 * `isOutdated`, only while the new data loads. A failed refresh of the same argument keeps its data.
 */
export function getLatestResult<Data>(result: QueryResult<Data>) {
  const data = result.currentData ?? (result.isFetching ? result.data : undefined);
  return {
    data,
    isOutdated: data !== result.currentData,
    error: data || result.isFetching ? undefined : result.error,
  };
}
