// What a profile says of itself, as searches and suggestions read it.
import {foldForSearch, termsIn} from '../common/search.js';

// Beside each, the words that find it. A typed word need only start one of them.
const DISCIPLINE_WORDS = {
  hacking: 'hacking trail riding trekking',
  dressage: 'dressage',
  show_jumping: 'show jumping jumpers showjumping showjumpers',
  eventing: 'eventing eventers cross country',
  showing: 'showing',
  endurance: 'endurance',
  polo: 'polo',
  vaulting: 'vaulting',
  working_equitation: 'working equitation',
  gaited: 'gaited riding',
  western: 'western riding pleasure ranch',
  reining: 'reining western',
  barrel_racing: 'barrel racing western',
  racing: 'racing racehorses',
  driving: 'driving carriage harness',
  groundwork: 'groundwork liberty',
  breeding: 'breeding breeders stud',
};

const TYPE_WORDS = {
  rider: 'riders',
  trainer: 'trainers coaches instructors',
  centre: 'riding centres centers schools',
};

export const DISCIPLINES = Object.keys(DISCIPLINE_WORDS);
export const MAX_DISCIPLINES = 5;

/** The disciplines and account types that a folded word may mean. */
export const tagsMeantBy = word =>
  Object.entries({...DISCIPLINE_WORDS, ...TYPE_WORDS})
    .filter(([, words]) => ` ${words}`.includes(` ${word}`))
    .map(([tag]) => tag);

const MAX_PLACE_LENGTH = 100;

/** "Ripon, North Yorkshire" names two places. Those that are the same have the same `term`. */
export const placesIn = region =>
  (region ?? '')
    .split(/[,،、，]/)
    .map(name => ({name: name.trim(), folded: foldForSearch(name)}))
    .filter(({folded}) => folded)
    .map(({name, folded}) => ({
      name,
      term: `@${[...folded.replace(/ /g, '_')].slice(0, MAX_PLACE_LENGTH).join('')}`,
    }));

export const regionTerms = region =>
  [...termsIn(region), ...placesIn(region).map(({term}) => term)].join(' ');

export const bioTerms = bio => termsIn(bio).join(' ');
