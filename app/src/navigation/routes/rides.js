export const ridesRoutes = [
  {
    name: 'Ride',
    getComponent: () => require('../../screens/rides/RideScreen').RideScreen,
  },
  {
    name: 'SavedRide',
    getComponent: () =>
      require('../../screens/rides/SavedRideScreen').SavedRideScreen,
  },
];
