/** An iframe gives the app a phone's window, which its modals can't leave. */
export function showFrame() {
  document.body.className = 'desk';
  document.body.innerHTML = `
    <iframe class="phone" title="Equestrian on a phone" allow="geolocation; clipboard-write"></iframe>
    <aside>
      <h1>Equestrian</h1>
      <p>This is the phone app’s own code, running in your browser.</p>
      <p>Scroll up at the top of a list to refresh it. The map, camera and share dialog are stand-ins here.</p>
    </aside>`;
  document.querySelector('.phone').src = `/${location.search}`;
}
