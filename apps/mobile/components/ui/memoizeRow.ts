import isEqual from 'lodash.isequal';
import { type FunctionComponent, memo, type NamedExoticComponent } from 'react';

/** Compares props by value, because a query that runs again returns a new object for every row that moved. */
export function memoizeRow<Props extends object>(Row: FunctionComponent<Props>): NamedExoticComponent<Props> {
  return memo(Row, isEqual);
}
