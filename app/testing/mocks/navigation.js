const actual = jest.requireActual('@react-navigation/native');

const navigationRef = actual.createNavigationContainerRef();

// The real navigation, with a handle by which a test opens any screen.
module.exports = {
  ...actual,
  navigationRef,
  NavigationContainer: props => (
    <actual.NavigationContainer {...props} ref={navigationRef} />
  ),
};
