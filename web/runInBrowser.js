import {createRoot} from 'react-dom/client';
import {App} from '../js/App/App';
import {preloadScreens} from '../js/App/deferredScreens';
import {createServices} from '../js/services/createServices';

export function runInBrowser(device, {banner} = {}) {
  const services = createServices(device);
  // Started before the first render, so that the journal opens meanwhile. The app shows any failure.
  services.start().catch(() => {});
  // Once Today is up, the other screens follow. They then open at once, and with no connection too.
  createRoot(document.getElementById('root')).render(
    <App services={services} banner={banner} preload={preloadScreens} />,
  );
}
