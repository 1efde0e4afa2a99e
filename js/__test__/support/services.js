import {randomBytes} from 'node:crypto';
import {createStandInDevice} from '../../../src/components/standIns';
import {createServices} from '../../services/createServices';

/** A phone on which the app has just been installed. */
export const newDevice = ({locales = ['en-GB']} = {}) =>
  createStandInDevice({
    sqlite: globalThis.sqlite,
    locales: () => locales,
    randomBytes: count => new Uint8Array(randomBytes(count)),
  });

/** The app's services with no screen, on real SQLite. */
export async function startServices(device = newDevice()) {
  const services = createServices(device);
  await services.start();
  return services;
}
