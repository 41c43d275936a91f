export const createRecordSync = () => ({ countUnsentRecords: async () => 0 });
