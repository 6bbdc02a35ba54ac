import {MODAL} from '../options';

export const classesRoutes = [
  {
    name: 'Classes',
    getComponent: () =>
      require('../../screens/classes/ClassesScreen').ClassesScreen,
  },
  {
    name: 'Class',
    getComponent: () =>
      require('../../screens/classes/ClassScreen').ClassScreen,
  },
  {
    name: 'ClassEditor',
    getComponent: () =>
      require('../../screens/classes/ClassEditorScreen').ClassEditorScreen,
    options: MODAL,
  },
  {
    name: 'Wallets',
    getComponent: () =>
      require('../../screens/credits/WalletsScreen').WalletsScreen,
  },
  {
    name: 'Wallet',
    getComponent: () =>
      require('../../screens/credits/WalletScreen').WalletScreen,
  },
  {
    name: 'Pupils',
    getComponent: () =>
      require('../../screens/credits/PupilsScreen').PupilsScreen,
  },
  {
    name: 'CreditSales',
    getComponent: () =>
      require('../../screens/credits/CreditSalesScreen').CreditSalesScreen,
  },
  {
    name: 'PackPrices',
    getComponent: () =>
      require('../../screens/credits/PackPricesScreen').PackPricesScreen,
    options: MODAL,
  },
];
