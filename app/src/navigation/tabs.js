import {BarnIcon, HorseIcon, RiderIcon, SparklesIcon} from '../assets/icons';

/** `root` is the first screen in the tab's stack. Profile shows the avatar. */
export const TABS = [
  {name: 'FeedTab', root: 'Feed', icon: BarnIcon},
  {name: 'HorsesTab', root: 'Horses', icon: HorseIcon},
  {name: 'RideTab', root: 'Ride', icon: RiderIcon},
  {name: 'AdvisersTab', root: 'Advisers', icon: SparklesIcon},
  {name: 'ProfileTab', root: 'Profile'},
];
