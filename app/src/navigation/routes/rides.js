export const ridesRoutes = [
  {
    name: 'Ride',
    getComponent: () => require('../../screens/rides/RideScreen').RideScreen,
  },
];
