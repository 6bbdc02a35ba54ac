export default {
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(granted => granted?.()),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 1),
  clearWatch: jest.fn(),
};
