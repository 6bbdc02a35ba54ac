export const openPayments = () => null;
