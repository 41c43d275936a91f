export const handleDraftCommand = () => null;
export const handleDraftTurn = () => null;
