import { Grid, Table } from 'antd';

const PAGINATION = { pageSize: 25, hideOnSinglePage: true, showSizeChanger: false, className: '!px-5' };

function stackColumns(columns, matchesByBreakpoint) {
  const stackedColumns = columns.filter(({ stackBelow }) => matchesByBreakpoint[stackBelow] === false);
  const [mainColumn, ...otherColumns] = columns.filter((column) => !stackedColumns.includes(column));
  const renderMainCell = (row) => (
    <div className="flex flex-col gap-1.5">
      {[mainColumn, ...stackedColumns].map(({ render, isIndented }, index) => (
        <div key={index} className={isIndented ? 'pl-11' : ''}>
          {render(row)}
        </div>
      ))}
    </div>
  );
  return stackedColumns.length === 0 ? columns : [{ ...mainColumn, render: renderMainCell }, ...otherColumns];
}

/**
 * An antd table for a flush `Card`, which never scrolls horizontally. In a window narrower than a column's
 * `stackBelow` breakpoint, that column's `render(row)` appears in the first cell; with `isIndented`, in line with
 * the text beside an avatar.
 */
export default function DataTable({ columns, ...tableProps }) {
  return (
    <Table
      className="-mb-px"
      rowKey="id"
      tableLayout="fixed"
      columns={stackColumns(columns, Grid.useBreakpoint())}
      pagination={PAGINATION}
      {...tableProps}
    />
  );
}
