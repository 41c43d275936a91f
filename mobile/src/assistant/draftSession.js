export const createDraftSession = () => ({ getContext: async () => null, applyTurn: async () => {} });
