import { useState } from 'react';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';

/** Holds the values of the filter controls and the page. `filter` has only the values that are set. */
export function useRecordFilter() {
  const [values, setValues] = useState({});
  const [page, setPage] = useState(1);
  const search = useDebouncedValue(values.search?.trim().slice(0, 200));
  const filter = Object.fromEntries(Object.entries({ ...values, search }).filter(([, value]) => value));

  function replaceValues(newValues) {
    setValues(newValues);
    setPage(1);
  }

  return {
    values,
    filter,
    page,
    setPage,
    isFiltered: Object.keys(filter).length > 0,
    updateValues: (changes) => replaceValues({ ...values, ...changes }),
    clearValues: () => replaceValues({}),
  };
}
