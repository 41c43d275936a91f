/** Returns the `pagination` property of a `DataTable` whose rows the backend returns one page at a time. */
export function createServerPagination({ page, pageSize, totalCount, onPageChange }) {
  return {
    current: page,
    pageSize,
    total: totalCount,
    onChange: onPageChange,
    hideOnSinglePage: page === 1,
    showSizeChanger: false,
    className: '!px-5',
  };
}
