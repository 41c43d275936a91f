import { SALES_DIMENSIONS } from '@roadlark/protocol';
import { sql } from 'drizzle-orm';
import {
  bigint,
  customType,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
} from 'drizzle-orm/pg-core';
import { workspaceIdColumn } from './workspaces.js';

const bytewiseText = customType({ dataType: () => 'text COLLATE "C"' });

/** Integer ten-thousandths. */
const scaledAmountColumn = () => bigint({ mode: 'number' });

/** Columns shared by lines and rollups. Each `<field>Key` refers to `sales_values.key`. */
const createFactColumns = () => ({
  workspaceId: workspaceIdColumn({ hasForeignKey: false }),
  revenue: scaledAmountColumn().notNull(),
  date: date().notNull(),
  ...Object.fromEntries([...SALES_DIMENSIONS, 'customerNumber'].map((field) => [`${field}Key`, integer()])),
  profit: scaledAmountColumn(),
  quantity: scaledAmountColumn(),
});

const createLineColumns = () => ({ ...createFactColumns(), dataVersion: integer().notNull(), orderId: bytewiseText() });

/** One row per workspace. Every import and revert raises `dataVersion`, which also marks the rows it added. */
export const salesDatasets = pgTable('sales_datasets', {
  workspaceId: workspaceIdColumn().primaryKey(),
  dataVersion: integer().notNull(),
  lineCount: bigint({ mode: 'number' }).notNull(),
  firstDate: date(),
  lastDate: date(),
  // By rollup id. Queries use only the rollups listed here.
  rollupRowCounts: jsonb().notNull(),
});

export const salesValues = pgTable(
  'sales_values',
  {
    workspaceId: workspaceIdColumn({ hasForeignKey: false }),
    key: integer().notNull(),
    dataVersion: integer().notNull(),
    field: text().notNull(),
    name: bytewiseText().notNull(),
  },
  (table) => [primaryKey({ columns: [table.workspaceId, table.key] })],
);

/** `date` precedes the keys in both indexes, so an export in date order writes to few index pages at a time. */
export const salesLines = pgTable('sales_lines', createLineColumns(), (table) => [
  index('sales_lines_date_customer_index').on(table.workspaceId, table.date, table.customerKey),
  index('sales_lines_date_product_index').on(table.date, table.productKey),
]);

/** The lines that the latest import replaced, kept so that it can be reverted. */
export const replacedSalesLines = pgTable('replaced_sales_lines', createLineColumns());

/** Pre-aggregated lines; see repositories/sales/rollupDefinitions.js. `date` is the first day of the period. */
export const salesRollups = pgTable(
  'sales_rollups',
  {
    rollupId: smallint().notNull(),
    ...createFactColumns(),
    lineCount: integer().notNull(),
    profitLineCount: integer().notNull(),
    quantityLineCount: integer().notNull(),
    orderLineCount: integer(),
    wholeOrderCount: integer(),
    firstDate: date().notNull(),
    lastDate: date().notNull(),
    orderId: bytewiseText(),
  },
  (table) => [
    index('sales_rollups_date_index').on(
      table.workspaceId,
      table.rollupId,
      table.date,
      table.regionKey,
      table.salesRepKey,
      table.categoryKey,
    ),
    index('sales_rollups_customer_index')
      .on(table.customerKey)
      .where(sql`customer_key IS NOT NULL`),
  ],
);
