/** The app's colours, for the pages and documents that the server makes. */
export const colors = {
  page: '#F5F5F5',
  card: '#FFFFFF',
  tile: '#F1F0F0',
  line: '#D6D6D9',
  text: '#1A1A1A',
  longText: '#333333',
  muted: '#666666',
  brand: '#274DD3',
  brandTint: '#EEF1FB',
  danger: '#C62828',
};
