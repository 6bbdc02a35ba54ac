import {searchFor, tap} from './steps.js';

const horse = demo => ({horseId: demo.horse.id});
const mare = demo => ({horseId: demo.mare.id});
const foal = demo => ({horseId: demo.foal.id});
const shared = demo => ({horseId: demo.shared.id});
const bareHorse = demo => ({horseId: demo.bare.horse.id});
const trainer = demo => ({userId: demo.trainer.id});
const lesson = demo => ({classId: demo.lesson.id});
const group = demo => ({groupId: demo.group.id});

/**
 * Every screen, a row for each way it can look.
 *
 * - `shows`: a text that proves the content is there.
 * - `as`: the account, by default the demo's rider. `params` takes the demo.
 * - `from`: the row that leads here; what `shows` must then precede any answer.
 * - `steps`: what to do once it has loaded, to reach this view.
 * - `local`: has no failed or offline state, or none that another row lacks.
 * - `saved`: stays in view when the signal goes, under a banner.
 * - `rounds`: the most rounds of requests, by default two.
 */
export const SCREENS = [
  {name: 'Feed', tab: 'FeedTab', shows: 'Fernhollow Stud', saved: true},
  {
    name: 'Post',
    from: 'Feed',
    params: demo => ({postId: demo.post.id}),
    shows: 'Comments',
  },
  {
    name: 'Likes',
    params: demo => ({postId: demo.post.id}),
    shows: 'Lena Marsh',
  },
  {
    name: 'PhotoViewer',
    from: 'Feed',
    params: demo => ({postId: demo.post.id, index: 0}),
    local: true,
  },
  {name: 'Compose', shows: 'Sterling', local: true},
  {
    name: 'Compose',
    view: 'yard',
    as: 'yard',
    shows: 'All 9 horses',
    local: true,
  },
  {name: 'Activity', shows: '3 credits refunded', saved: true, rounds: 3},
  {name: 'NoticeSettings', shows: 'New followers'},
  {name: 'Search', shows: 'Morgan Hale'},
  {
    name: 'Search',
    view: 'horses',
    steps: [tap('Horses', 'radio'), searchFor('juni')],
    shows: 'Juniper',
    local: true,
  },

  {name: 'Horses', tab: 'HorsesTab', shows: 'Sterling', saved: true},
  {name: 'ReorderHorses', from: 'Horses', shows: 'Sterling', local: true},
  {name: 'HorseEditor', from: 'Horses', params: horse, shows: 'Change photo'},
  {
    name: 'HorseDetail',
    from: 'Horses',
    params: horse,
    shows: 'Sterling',
    saved: true,
  },
  {
    name: 'HorseDetail',
    view: 'pedigree',
    params: demo => ({horseId: demo.bred.id, tab: 'pedigree'}),
    shows: 'Inbreeding coefficient',
    local: true,
  },
  {
    name: 'HorseDetail',
    view: 'rides',
    params: demo => ({...horse(demo), tab: 'rides'}),
    shows: 'Distance',
    local: true,
  },
  {name: 'HorseHistory', params: horse, shows: 'A little thrush'},
  {
    name: 'Horses',
    view: 'diary',
    tab: 'HorsesTab',
    steps: [tap('Diary', 'tab')],
    shows: 'Worm count',
    local: true,
  },
  {
    name: 'EventEditor',
    from: 'HorseDetail',
    params: horse,
    shows: 'Saddle fitter',
    local: true,
  },
  {
    name: 'Horse',
    from: 'Profile-other',
    params: mare,
    shows: 'Juniper',
    saved: true,
  },
  {
    name: 'Horse',
    view: 'pedigree',
    params: demo => ({...mare(demo), tab: 'pedigree'}),
    shows: 'Inbreeding coefficient',
    local: true,
  },
  {
    name: 'Horse',
    view: 'family',
    params: demo => ({...mare(demo), tab: 'family'}),
    shows: 'Parents',
    local: true,
  },
  {
    name: 'Horse',
    view: 'handed-over',
    params: foal,
    shows: 'Bred by',
    local: true,
  },
  {name: 'Sharers', params: horse, shows: 'Priya'},
  {
    name: 'Sharers',
    view: 'as-sharer',
    params: shared,
    shows: 'Kwame',
    local: true,
  },
  {
    name: 'InviteSharer',
    params: horse,
    shows: 'Who helps with this horse?',
    local: true,
  },
  {name: 'Handover', params: horse, shows: 'Records and care card'},
  {name: 'CareCardEditor', params: horse, shows: 'Contact 3'},
  {
    name: 'RecordPhotos',
    params: demo => ({photos: demo.record.attachments, index: 0}),
    local: true,
  },
  {
    name: 'FormerHorse',
    as: 'trainer',
    params: foal,
    shows: 'Microchip and passport',
  },
  {
    name: 'Pedigree',
    params: demo => ({pedigreeId: demo.mare.pedigreeId}),
    shows: 'Inbreeding coefficient',
  },

  {name: 'Ride', tab: 'RideTab', shows: 'Sterling'},
  {
    name: 'SavedRide',
    from: 'Ride',
    params: demo => ({rideId: demo.ride.id}),
    shows: 'Avg speed',
  },

  {name: 'Advisers', tab: 'AdvisersTab', shows: 'Sterling'},
  {
    name: 'Chat',
    params: demo => ({adviser: 'coach', threadId: demo.thread.id}),
    shows: 'Save to schedule',
  },

  {
    name: 'Profile',
    tab: 'ProfileTab',
    shows: 'Sterling',
    rounds: 1,
    saved: true,
  },
  {
    name: 'Profile',
    view: 'other',
    from: 'Feed',
    params: trainer,
    shows: 'Fernhollow Stud',
    rounds: 1,
  },
  {
    name: 'Profile',
    view: 'unseen',
    params: demo => ({userId: demo.accounts.centre.id}),
    shows: 'Class: ',
    rounds: 1,
    local: true,
  },
  {
    name: 'ProfileHorses',
    from: 'Profile-other',
    params: trainer,
    shows: 'Juniper',
  },
  {
    name: 'Follows',
    params: demo => ({...trainer(demo), list: 'followers'}),
    shows: 'Priya Nair',
  },
  {
    name: 'Follows',
    view: 'horses',
    params: demo => ({userId: demo.accounts.rider.id, list: 'following'}),
    steps: [tap('Horses 1', 'radio')],
    shows: 'Acorn',
    local: true,
  },
  {name: 'EditProfile', from: 'Profile', shows: 'Display name', local: true},
  {name: 'Settings', shows: 'Delete account', local: true},
  {name: 'CalendarLink', shows: 'Make a link'},
  {name: 'DownloadData', shows: 'Each route as GPX', local: true},
  {name: 'ShareRecord', params: horse, shows: 'Share PDF'},
  {name: 'Blocked', shows: 'Jonas Lindqvist'},
  {name: 'SharedLinks', shows: 'On the web'},
  {
    name: 'OpenLink',
    params: () => ({shareKey: '0'.repeat(32)}),
    shows: 'This link is not available.',
    local: true,
  },
  {name: 'Terms', shows: 'Post only what is yours'},
  {name: 'Reports', as: 'moderator', shows: 'Reported by @demo_lena'},

  {name: 'Classes', shows: 'Adult beginners'},
  {name: 'Class', from: 'Classes', params: lesson, shows: 'Seats left'},
  {
    name: 'Class',
    view: 'own',
    as: 'centre',
    params: lesson,
    shows: 'Lena Marsh',
    local: true,
  },
  {name: 'ClassEditor', as: 'centre', shows: 'Price in credits', local: true},
  {
    name: 'ClassEditor',
    view: 'edit',
    as: 'centre',
    params: lesson,
    shows: 'Riders who have booked',
  },
  {name: 'Pupils', as: 'centre', shows: 'Priya Nair'},
  {name: 'Wallets', shows: 'Marguerite Delorme'},
  {
    name: 'Wallet',
    from: 'Wallets',
    params: demo => ({trainerId: demo.accounts.centre.id}),
    shows: 'Otterbeck Riding Centre',
  },
  {name: 'CreditSales', as: 'centre', shows: 'Priya Nair'},
  {
    name: 'PackPrices',
    as: 'centre',
    from: 'CreditSales',
    shows: 'Currency',
    local: true,
  },

  {name: 'Groups', shows: 'Otterbeck riders'},
  {name: 'Group', from: 'Groups', params: group, shows: 'Otterbeck riders'},
  {
    name: 'Group',
    view: 'admin',
    as: 'centre',
    params: group,
    shows: 'Post news',
    local: true,
  },
  {
    name: 'Group',
    view: 'members',
    as: 'centre',
    params: group,
    steps: [tap('Members', 'tab')],
    shows: 'Priya Nair',
    local: true,
  },
  {name: 'GroupEditor', as: 'centre', shows: 'Description', local: true},
  {name: 'GroupInvite', as: 'centre', params: group, shows: 'Your followers'},
];

const newRider = demo => ({userId: demo.accounts.newRider.id});

/** The same for screens with nothing to show, by default as a new rider. */
export const EMPTY_SCREENS = [
  {name: 'Feed', tab: 'FeedTab', shows: 'Follow riders to see their posts'},
  {name: 'Horses', tab: 'HorsesTab', shows: 'Add your first horse'},
  {name: 'Ride', tab: 'RideTab', shows: 'No rides yet'},
  {name: 'Advisers', tab: 'AdvisersTab', shows: 'No chats yet'},
  {name: 'Profile', tab: 'ProfileTab', shows: 'No posts yet', rounds: 1},
  {
    name: 'Search',
    view: 'nobody',
    steps: [searchFor('zzz')],
    shows: 'Nobody matches',
  },
  {
    name: 'Search',
    view: 'untyped',
    steps: [tap('Horses', 'radio')],
    shows: 'Find a horse',
  },
  {
    name: 'Search',
    view: 'no-horse',
    steps: [tap('Horses', 'radio'), searchFor('zzz')],
    shows: 'No horse matches',
  },
  {
    name: 'Reports',
    as: 'moderator',
    steps: [tap('Resolved', 'radio')],
    shows: 'Nothing resolved yet',
  },
  {name: 'HorseEditor', view: 'new', shows: 'New horse'},
  {name: 'Chat', params: () => ({adviser: 'vet'}), shows: 'You could ask'},
  {
    name: 'Follows',
    params: demo => ({...newRider(demo), list: 'following'}),
    shows: 'Not following anyone yet',
  },
  {name: 'Activity', shows: 'No activity yet'},
  {name: 'Blocked', shows: 'Nobody is blocked'},
  {name: 'Classes', shows: 'No classes coming up'},
  {name: 'Wallets', shows: 'No credits yet'},
  {
    name: 'Wallet',
    params: demo => ({trainerId: demo.trainer.id}),
    shows: 'Nothing bought or spent yet',
  },
  {name: 'Groups', shows: 'No groups yet'},
  {
    name: 'Post',
    params: demo => ({postId: demo.bare.post.id}),
    shows: 'No comments yet',
  },
  {
    name: 'Likes',
    params: demo => ({postId: demo.bare.post.id}),
    shows: 'No likes to show',
  },
  {name: 'Horse', params: bareHorse, shows: 'No posts yet'},
  {
    name: 'Horse',
    view: 'family',
    params: demo => ({...bareHorse(demo), tab: 'family'}),
    shows: 'No relatives here yet',
  },
  {
    name: 'Sharers',
    as: 'newCentre',
    params: bareHorse,
    shows: 'Nobody shares Pip yet',
  },
  {
    name: 'Handover',
    as: 'newCentre',
    params: bareHorse,
    shows: 'There are no vet or farrier records',
  },
  {
    name: 'Pedigree',
    params: demo => ({pedigreeId: demo.bare.horse.pedigreeId}),
    shows: 'No parents are recorded.',
  },
  {
    name: 'HorseDetail',
    as: 'newCentre',
    params: bareHorse,
    shows: 'Start with routine care',
  },
  {
    name: 'HorseHistory',
    as: 'newCentre',
    params: bareHorse,
    shows: 'Nothing on record yet',
  },
  {name: 'Pupils', as: 'newCentre', shows: 'No riders have credits yet'},
  {
    name: 'GroupInvite',
    as: 'newCentre',
    params: demo => ({groupId: demo.bare.group.id}),
    shows: 'No followers to invite',
  },
  {name: 'CreditSales', as: 'newCentre', shows: 'No packs sold yet'},
  {name: 'SharedLinks', shows: 'No links yet'},
  {
    name: 'Group',
    as: 'newCentre',
    params: demo => ({groupId: demo.bare.group.id}),
    shows: 'No news yet',
  },
].map(row => ({as: 'newRider', ...row}));
