export const openAdviser = () => null;
