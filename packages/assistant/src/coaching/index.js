export const handleCoachingTurn = () => null;
