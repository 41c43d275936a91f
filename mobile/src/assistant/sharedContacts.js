export const selectContactsForTurn = async (_runtime, { context }) => ({ contacts: undefined, context });
