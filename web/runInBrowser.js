import {createRoot} from 'react-dom/client';
import {App} from '../js/App/App';
import {preloadScreens} from '../js/App/deferredScreens';
import {createServices} from '../js/services/createServices';

const PRELOAD_AFTER_MS = 300;

export function runInBrowser(device, {banner} = {}) {
  const services = createServices(device);
  // Started before the first render, so that SQLite loads meanwhile. The app shows any failure.
  services.start().catch(() => {});
  createRoot(document.getElementById('root')).render(<App services={services} banner={banner} />);
  // Once Today is up, the other screens follow. They then open at once, and with no connection too.
  const stopWaiting = services.opened.subscribe(() => {
    stopWaiting();
    setTimeout(preloadScreens, PRELOAD_AFTER_MS);
  });
}
