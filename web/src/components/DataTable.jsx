import { Table } from 'antd';

const PAGINATION = { pageSize: 25, hideOnSinglePage: true, showSizeChanger: false, className: '!px-5' };

/** An antd table for a flush `Card`. It scrolls horizontally below `minWidth`. */
export default function DataTable({ minWidth = 640, ...tableProps }) {
  return <Table className="-mb-px" rowKey="id" pagination={PAGINATION} scroll={{ x: minWidth }} {...tableProps} />;
}
