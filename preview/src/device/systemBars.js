const CLOCK_TICK_MS = 10_000;

export function showSystemBars() {
  document.body.insertAdjacentHTML(
    'beforeend',
    `<div class="status-bar" aria-hidden="true">
      <svg width="68" height="13" viewBox="0 0 68 13" fill="currentColor">
        <path d="M0 8h3v4H0zM4.5 6h3v6h-3zM9 3.5h3V12H9zM13.5 1h3v11h-3z"/>
        <path d="M23 4.5a9.5 9.5 0 0 1 13 0M25.5 7.5a6 6 0 0 1 8 0" fill="none" stroke="currentColor" stroke-width="1.8" stroke-linecap="round"/>
        <circle cx="29.5" cy="10.5" r="1.6"/>
        <rect x="43.5" y="1" width="22" height="11" rx="3.5" fill="none" stroke="currentColor" opacity=".5"/>
        <rect x="45" y="2.5" width="17" height="8" rx="2"/>
        <path d="M66.5 4.5a2.2 2.2 0 0 1 0 4z" opacity=".5"/>
      </svg>
    </div>
    <div class="home-bar"></div>`,
  );
  const tick = () => {
    document.querySelector('.status-bar').dataset.time = new Date()
      .toTimeString()
      .slice(0, 5);
  };
  tick();
  setInterval(tick, CLOCK_TICK_MS);
}
