import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {App} from './js/App/App';
import {createServices} from './js/services/createServices';
import {device} from './src/components/device';

// Built as the bundle loads and not by a screen, so that "Taken" on a notification finds its handler.
const services = createServices(device);

const Root = () => <App services={services} />;
AppRegistry.registerComponent(name, () => Root);
