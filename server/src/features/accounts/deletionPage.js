import {html} from '../../http/page.js';

const TITLE = 'Delete your account';

/** What the app stores ask for: how to delete an account, and what is kept. */
export const deletionPage = contact => ({
  title: `${TITLE} · Equestrian`,
  body: html`<h1>${TITLE}</h1>
    <p>Deleting takes effect at once, and can’t be undone.</p>
    <section>
      <h2>In the app</h2>
      <ol>
        <li>Sign in, and open the <b>Profile</b> tab.</li>
        <li>Open <b>Settings</b>.</li>
        <li>To keep a copy, choose <b>Download my data</b> first.</li>
        <li>Choose <b>Delete account</b>, and confirm twice.</li>
      </ol>
    </section>
    <section>
      <h2>Without the app</h2>
      <p>
        Ask the operator of this service, and give your
        handle${contact ? html`: <b>${contact}</b>` : '.'}
      </p>
    </section>
    <section>
      <h2>What is deleted</h2>
      <p>
        Your sign-in and profile, your horses with their calendars, records and
        care cards, and your posts, comments, likes, follows, rides, chats and
        pictures. Your places in future classes are cancelled. Future classes
        that you teach are cancelled and refunded, and your groups are closed.
      </p>
    </section>
    <section>
      <h2>What is kept</h2>
      <p>These stay for as long as the service runs:</p>
      <ul>
        <li>Your handle, so that nobody else can take it.</li>
        <li>
          Credits, purchases, past classes and bookings, without your name,
          since other people’s accounts rest on them.
        </li>
        <li>Pedigree entries that other people’s horses descend from.</li>
        <li>
          What you added to the calendar of someone else’s horse, and whatever
          went with a horse that you handed over, without your name.
        </li>
        <li>Reports that you sent to the moderators, without your name.</li>
      </ul>
      <p class="muted">
        Backups hold your data until the operator replaces them.
      </p>
    </section>`,
});
