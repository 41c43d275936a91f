DROP INDEX "sales_lines_date_index";--> statement-breakpoint
DROP INDEX "sales_lines_customer_index";--> statement-breakpoint
DROP INDEX "sales_lines_product_index";--> statement-breakpoint
CREATE INDEX "sales_lines_date_customer_index" ON "sales_lines" USING btree ("workspace_id","date","customer_key");--> statement-breakpoint
CREATE INDEX "sales_lines_date_product_index" ON "sales_lines" USING btree ("date","product_key");