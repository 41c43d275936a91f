import { Select } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../hooks/useDebouncedValue.js';
import { useErrorMessage } from '../hooks/useErrorMessage.js';
import { useGetDimensionValuesQuery } from '../services/dimensionValueApi.js';
import { matchesSearch } from './matchesSearch.js';

/** Selects values of the sales dimension `field`. While the data has none, the typed text is offered instead. */
export default function DimensionValueSelect({ field, onChange, ...selectProps }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedValue(search);
  const { data, error, isFetching } = useGetDimensionValuesQuery({ field, search: debouncedSearch });
  const hasValues = data?.valueCount !== 0;
  const values = hasValues ? (data?.items ?? []) : [search.trim()].filter(Boolean);
  const isSearching = isFetching || search !== debouncedSearch;

  function getEmptyText() {
    if (error) return getErrorMessage(error);
    if (isSearching) return t('states.loading');
    return t(hasValues ? 'states.noMatches' : 'dimensionValues.empty');
  }

  function changeSelection(value) {
    setSearch('');
    onChange(value);
  }

  return (
    <Select
      virtual={false}
      placeholder={t('dimensionValues.placeholder')}
      showSearch={{ filterOption: (text, { value }) => matchesSearch([value], text), onSearch: setSearch }}
      options={values.map((value) => ({ value, label: value }))}
      notFoundContent={<span className="text-slate-600">{getEmptyText()}</span>}
      onChange={changeSelection}
      onBlur={() => setSearch('')}
      {...selectProps}
    />
  );
}
