interface QueryResult<Data, Failure> {
  data?: Data;
  currentData?: Data;
  error?: Failure;
  isFetching: boolean;
}

/** Returns the error to show in place of the data: none if there is data, or during a retry. */
export function getLoadError<Failure>({
  currentData,
  error,
  isFetching,
}: QueryResult<unknown, Failure>) {
  return currentData || isFetching ? undefined : error;
}

/**
 * For a query whose argument changes on screen: the previous argument's data stays, marked
 * `isOutdated`, only while the new data loads. A failed refresh of the same argument keeps its data.
 */
export function getLatestResult<Data, Failure>(result: QueryResult<Data, Failure>) {
  const data = result.currentData ?? (result.isFetching ? result.data : undefined);
  return {
    data,
    isOutdated: data !== result.currentData,
    error: getLoadError(result),
  };
}
