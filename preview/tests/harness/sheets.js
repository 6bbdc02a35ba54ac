import {addPhoto, loseSignal, searchFor, tap, type} from './steps.js';

const farrierVisit = tap(/^Front shoes, /);
const noSire = tap(/^Sire: Search/);

/**
 * Every sheet, and the menus and questions that differ in shape. Each opens `on`
 * a row of `SCREENS` or `EMPTY_SCREENS`. `sheet` is its component, if it has its
 * own, and `leave` has the steps that leave nothing behind.
 */
export const SHEETS = [
  {
    view: 'post-menu',
    on: 'Post',
    steps: [tap(/’s post$/)],
    shows: 'Report post',
  },
  {
    view: 'report',
    sheet: 'ReportSheet',
    on: 'Post',
    steps: [tap(/’s post$/), tap('Report post')],
    shows: 'Horse welfare',
  },
  {
    view: 'report-offline',
    on: 'Post',
    steps: [
      tap(/’s post$/),
      tap('Report post'),
      tap('Spam', 'radio'),
      loseSignal,
      tap('Send report'),
    ],
    shows: 'Check your signal',
  },
  {
    view: 'plan-wishes',
    sheet: 'PlanWishesSheet',
    on: 'Chat',
    steps: [tap(/^Change: /)],
    shows: 'Start time',
  },
  {
    view: 'describe-photo',
    sheet: 'DescribeSheet',
    on: 'Compose',
    steps: [addPhoto, tap('Describe photo 1')],
    shows: 'Read aloud',
    leave: [tap('Remove photo 1')],
  },
  {
    view: 'keep-draft',
    on: 'Compose',
    steps: [type('Post text', 'Half a thought'), tap('Cancel')],
    shows: 'Keep this draft?',
    leave: [type('Post text', '')],
  },

  {
    view: 'horse-menu',
    on: 'HorseDetail',
    steps: [tap('More')],
    shows: 'Offer the page and pedigree',
  },
  {
    view: 'private-details',
    sheet: 'PrivateDetailsSheet',
    on: 'HorseDetail',
    steps: [tap('More'), tap(/^Private details/)],
    shows: 'Microchip number',
  },
  {
    view: 'visit',
    sheet: 'OccurrenceSheet',
    on: 'HorseDetail',
    steps: [farrierVisit],
    shows: 'Skip this one',
  },
  {
    view: 'care-card',
    sheet: 'CareCardSheet',
    on: 'HorseDetail',
    steps: [tap('Care card')],
    shows: 'Allergic to penicillin',
  },
  {
    view: 'record-photos',
    on: 'HorseHistory',
    steps: [tap(/^Dentist, /)],
    shows: '1 of 6',
  },
  {
    view: 'visit-done',
    on: 'HorseDetail',
    steps: [farrierVisit, tap('Mark done')],
    shows: 'When was it done?',
  },
  {
    view: 'visit-move',
    on: 'HorseDetail',
    steps: [farrierVisit, tap('Move to another day')],
    shows: 'The rest of the series',
  },
  {
    view: 'visit-note',
    on: 'HorseDetail',
    steps: [farrierVisit, tap(/note$/)],
    shows: 'Notes',
  },
  {
    view: 'visit-delete',
    on: 'HorseDetail',
    steps: [farrierVisit, tap('Delete event')],
    shows: 'This event repeats',
  },
  {
    view: 'find-horse',
    sheet: 'HorseFinderSheet',
    on: 'Compose-yard',
    steps: [tap('All 9 horses')],
    shows: 'Pony 1',
  },
  {
    view: 'find-horse-empty',
    on: 'Compose-yard',
    steps: [tap('All 9 horses'), searchFor('zzz')],
    shows: 'No horse matches',
  },
  {
    view: 'delete-horse',
    on: 'HorseEditor',
    steps: [tap('Delete horse')],
    shows: 'Mark as sold',
  },

  {
    view: 'ancestor',
    sheet: 'AncestorSheet',
    on: 'HorseEditor-new',
    steps: [noSire, searchFor('har')],
    shows: 'Harrier',
  },
  {
    view: 'ancestor-offline',
    on: 'HorseEditor-new',
    steps: [noSire, loseSignal, searchFor('kil')],
    shows: 'You’re offline',
  },
  {
    view: 'ancestor-typed',
    on: 'HorseEditor-new',
    steps: [noSire, tap('Enter by hand')],
    shows: 'Country',
  },
  {
    view: 'base-entry',
    sheet: 'BaseEntrySheet',
    on: 'HorseEditor-new',
    steps: [tap(/Find this horse$/)],
    shows: 'Type a name to search',
  },
  {
    view: 'inbreeding',
    on: 'Pedigree',
    steps: [tap(/^Inbreeding coefficient/)],
    shows: 'Wright’s coefficient',
  },

  {
    view: 'buy-pack',
    on: 'Wallet',
    steps: [tap('5 credits for £90')],
    shows: 'Pay £90',
  },
  {
    view: 'record-sale',
    sheet: 'SaleSheet',
    on: 'Pupils',
    steps: [tap(/^Priya Nair/)],
    shows: 'Credits in the pack',
  },
  {
    view: 'ride-horse',
    sheet: 'RideHorseSheet',
    on: 'SavedRide',
    steps: [tap('Change horse')],
    shows: 'Who did you ride?',
  },
  {
    view: 'delete-account',
    on: 'Settings',
    steps: [tap(/^Delete account/)],
    shows: 'Delete your account?',
  },
];
