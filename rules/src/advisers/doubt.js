// No list holds every way to say that a horse is unwell. This one holds what is
// harmless to say of it, so that unusual words cost a question and not a horse.
import {isAboutFitness} from './fitness.js';
import {anyOf, clausesOf} from './mentions.js';

const HARMLESS = [
  'i|im|ive|id|ill|me|my|we|weve|our|us|you|your|he|hes|she|shes|him|his|her|it|its|they|them|horse|pony|mare|gelding|stallion|filly|colt|cob|youngster|rider',
  'a|an|the|this|that|these|some|any|each|every|and|or|of|for|to|in|on|at|by|from|with|about|into|over|up|as|per|than|until|before|if|also|only|then|instead',
  'am|is|are|be|been|has|have|do|does|doing|can|could|should|would|will|shall|what|whats|how|which|when|where|why|lets',
  'hi|hello|hey|coach|please|thanks?|yes|ok|okay|very|quite|really|fairly|a bit|a little|too|more|less|most|much|many|few|lots?|new|other|another|different|same',
  '\\d+[a-z]{0,4}|one|two|three|four|five|six|seven|eight|nine|ten|twelve|fourteen|twenty|first|second|third|half|once|twice|times?|km|miles?|cm|hh|hands',
  '(?:minute|hour|day|week|weekday|weekend|fortnight|month|year|season|morning|afternoon|evening)s?|(?:mon|tues|wednes|thurs|fri|satur|sun)days?|daily|weekly|now|today|tomorrow|next|coming|ahead|soon|spring|summer|autumn|winter',
  'january|february|march|april|may|june|july|august|september|october|november|december',
  '(?:want|need|help|suggest|recommend|start|keep|train|work|school|hack|jump|walk|trot|canter|gallop|lung|build|learn|aim|focus|condition|event|show|hunt|enjoy|add)(?:s|ed|ing)?|(?:mak|giv|rid|creat|prepar|improv|exercis|compet|schedul|lung|lik|lov|us|tak|chang|mov|rac)(?:e|es|ed|ing)|get|getting|go|ridden|bring|(?:re)?plan(?:s|ning)?',
  '(?:programme|program|routine|session|lesson|workout|idea|goal|competition|test|class|level|pole|hill|interval|transition|fence|course|trail|arena|muscle)s?|advice|question|fitness|stamina|strength|topline|suppleness|balance|score|body|flatwork|groundwork|dressage|showjumping|endurance|cross country|western|novice|prelim|elementary|beginner',
  'sound|well|fine|healthy|happy|good|great|best|better|fit|fitter|unfit|ready|keen|fresh|forward|calm|green|young|old|older|senior|strong|stronger|easy|easier|gentle|gently|light|lighter|harder|short|shorter|long|longer|gradual|gradually|safely|simple|basic|general|spooky|nervous|bored|based|current|suitable|appropriate|full|whole|low|high|good doer',
  // The condition score sets the work for these.
  'thin|skinny|underweight|overweight|fat|(?:lose|gain|put on) (?:some )?weight',
];

const KNOWN_WORDS = anyOf(HARMLESS, 'g');

// These may name any place or event, as long as they describe no horse.
const WISH =
  /^(?:(?:please|can you|could you) )?(?:plan|prepare|get|make|give|build|help|create|suggest|(?:i|we) (?:want|need|would like|ride|can)|id like|(?:im|i am|we are) (?:a|aiming|entered|training))\b|^(?:\w+ ){0,5}(?:plan|programme|program|schedule)(?: please)?$/;
const DESCRIBES = anyOf([
  'he|hes|she|shes|his|its|who|whos|that|which|is|has|been|keeps|seems|looks|with|while|despite|after|around|since|vet',
  'her (?!for|to|fit|ready|a\\b)\\w+',
  '(?:a|an|my) (?:\\w+ ){1,2}(?:horse|pony|mare|gelding|stallion)',
]);

const isUnderstood = clause =>
  isAboutFitness(clause) ||
  !clause.replace(KNOWN_WORDS, '').trim() ||
  (WISH.test(clause) && !DESCRIBES.test(clause));

// Known words can still ask whether work is safe, or tell that it is not.
const WORRIED = anyOf([
  '(?:should|can|could|shall) (?:i|we) (?:ride|work|exercise|lunge)(?: him| her| it)?(?: today| now| tomorrow)?$',
  '(?:ok|okay) to|(?:is|hes|shes)(?: a bit| a little| quite| very)? short|(?:has|have) been better',
]);

// Digits and Latin letters are all that the patterns read.
const OTHER_SCRIPT = /(?!\p{Script=Latin})\p{L}/u;

function withoutName(message, name) {
  const letters = name.replace(/[^\p{L}\p{N}]/gu, '.');
  return message.replace(
    new RegExp(`(?<!\\p{L})${letters}(?!\\p{L})`, 'giu'),
    'it',
  );
}

/** Whether a message may say something of the horse called `name` that `fitnessOf` cannot judge. */
export function leavesDoubt(message, name) {
  const words = withoutName(message, name);
  return (
    OTHER_SCRIPT.test(words) ||
    clausesOf(words.replace(/\b(?:just|only|except)\b/gi, ',')).some(
      clause => WORRIED.test(clause) || !isUnderstood(clause),
    )
  );
}
