// What a shared page shows. Everything is read as nobody, so it holds only what is public.
import {html} from '../../http/page.js';
import {formatHeight, isPastHorse, sexTerm} from '../../rules.js';
import {loadUser} from '../accounts/users.js';
import {listHorsesOf, loadHorse} from '../horses/read.js';
import {loadTree} from '../pedigree/pedigrees.js';
import {loadPost} from '../posts/read.js';

const NOBODY = null;

const ACCOUNT_TYPES = {
  rider: 'Rider',
  trainer: 'Trainer',
  centre: 'Riding centre',
};

const DAY = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'long',
  timeZone: 'UTC',
});

const joinFacts = facts => facts.filter(Boolean).join(' · ');

const capitalised = word => word[0].toUpperCase() + word.slice(1);

const horseFacts = horse =>
  joinFacts([
    horse.breed,
    capitalised(sexTerm(horse)),
    horse.birthYear && `Born ${horse.birthYear}`,
    horse.status !== 'active' && capitalised(horse.status),
  ]);

const writing = text => text && html`<p class="writing">${text}</p>`;

const picture = ({url, width, height}, alt) =>
  html`<img
    src="${url}?size=card"
    width="${width}"
    height="${height}"
    alt="${alt}" />`;

const thumbnail = (url, [initial]) =>
  url
    ? html`<img src="${url}?size=thumb" alt="" loading="lazy" />`
    : html`<span class="initial" aria-hidden="true">${initial}</span>`;

const row = (pictureUrl, name, detail) =>
  html`<div class="row">
    ${thumbnail(pictureUrl, name)}
    <div><b>${name}</b><br /><span class="muted">${detail}</span></div>
  </div>`;

async function postContent(db, id) {
  const post = await loadPost(db, NOBODY, id);
  const {author, text, photos, horses} = post;
  const day = DAY.format(new Date(post.createdAt));
  return {
    title: `A post by ${author.displayName}`,
    description: text,
    pictureUrl: photos[0]?.url,
    body: html`<h1 class="unseen">A post by ${author.displayName}</h1>
      <section>
        ${row(author.avatarUrl, author.displayName, `@${author.handle} · ${day}`)}
        ${writing(text)} ${writing(post.externalLink)}
        ${photos.map(photo => picture(photo, photo.alt || 'A photo in this post'))}
        ${horses.length > 0 && html`<p class="muted">With ${horses.map(({name}) => name).join(', ')}</p>`}
      </section>`,
  };
}

function ancestor(role, entry) {
  const facts = joinFacts([entry.birthYear, entry.generated && 'Generated']);
  return html`<li>
    <span class="muted">${role}</span> <b>${entry.name}</b>
    <small class="muted">${facts}</small> ${parents(entry)}
  </li>`;
}

const parents = ({sire, dam}) =>
  (sire || dam) &&
  html`<ul class="tree">
    ${sire && ancestor('Sire', sire)} ${dam && ancestor('Dam', dam)}
  </ul>`;

async function horseContent(db, id) {
  const horse = await loadHorse(db, NOBODY, id);
  const tree = await loadTree(db, NOBODY, horse.pedigreeId);
  const {name, photo, owner} = horse;
  const facts = [
    ['Registered name', horse.registeredName],
    ['Colour', horse.colour],
    ['Height', horse.heightCm && formatHeight(horse.heightCm)],
    [
      horse.status === 'sold' ? 'Former owner' : 'Owner',
      `${owner.displayName} (@${owner.handle})`,
    ],
  ].filter(([, value]) => value);
  return {
    title: name,
    description: horseFacts(horse),
    pictureUrl: photo?.url,
    body: html`<h1>${name}</h1>
      <p class="muted">${horseFacts(horse)}</p>
      ${photo && picture(photo, name)}
      <section>
        <dl>
          ${facts.map(
            ([term, value]) =>
              html`<dt class="muted">${term}</dt>
                <dd>${value}</dd>`,
          )}
        </dl>
        ${writing(horse.story)}
      </section>
      <section>
        <h2>Pedigree</h2>
        ${parents(tree) || html`<p class="muted">No parents are recorded.</p>`}
      </section>`,
  };
}

const horseList = (title, horses) =>
  horses.length > 0 &&
  html`<section>
    <h2>${title}</h2>
    ${horses.map(horse => row(horse.photoUrl, horse.name, horseFacts(horse)))}
  </section>`;

async function profileContent(db, id) {
  const {displayName, handle, type, bio, avatarUrl} = await loadUser(
    db,
    NOBODY,
    id,
  );
  const {items: horses} = await listHorsesOf(db, NOBODY, id);
  const line = `@${handle} · ${ACCOUNT_TYPES[type]}`;
  return {
    title: displayName,
    description: bio || line,
    pictureUrl: avatarUrl ?? horses.find(({photoUrl}) => photoUrl)?.photoUrl,
    body: html`${avatarUrl && html`<img class="avatar" src="${avatarUrl}?size=tile" alt="" />`}
      <h1>${displayName}</h1>
      <p class="muted">${line}</p>
      ${writing(bio)}
      ${horseList(
        'Horses',
        horses.filter(horse => !isPastHorse(horse)),
      )}
      ${horseList('Past horses', horses.filter(isPastHorse))}`,
  };
}

/** `{title, description, pictureUrl, body}` of a share's target. */
export function loadContent(db, {postId, horseId, userId}) {
  if (postId) {
    return postContent(db, postId);
  }
  return horseId ? horseContent(db, horseId) : profileContent(db, userId);
}
