const SHOWN_MS = 3000;
const NOTIFICATION_MS = 15_000;

/** Says what the phone's own interface would have done. */
export function showSystemNotice(text) {
  const notice = document.createElement('div');
  notice.className = 'system-notice';
  notice.role = 'status';
  notice.textContent = text;
  document.body.append(notice);
  setTimeout(() => notice.remove(), SHOWN_MS);
}

/** A system notice at the top of the screen, which can be tapped. */
export function showNotification({title, body}, onTap) {
  const tray =
    document.querySelector('.notifications') ?? document.createElement('div');
  tray.className = 'notifications';
  tray.role = 'status';
  const heading = document.createElement('strong');
  heading.textContent = title;
  const notice = document.createElement('button');
  notice.className = 'system-notice';
  notice.append(heading, `\n${body}`);
  notice.onclick = () => {
    notice.remove();
    onTap();
  };
  tray.append(notice);
  document.body.append(tray);
  setTimeout(() => notice.remove(), NOTIFICATION_MS);
}
