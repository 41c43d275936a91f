export const importSalesCommand = { name: 'import-sales', usage: 'import-sales FILE --workspace ID' };
