const SHOWN_MS = 3000;

/** Says what the phone's own interface would have done. */
export function showSystemNotice(text) {
  const notice = document.createElement('div');
  notice.className = 'system-notice';
  notice.role = 'status';
  notice.textContent = text;
  document.body.append(notice);
  setTimeout(() => notice.remove(), SHOWN_MS);
}
