import {device} from './src/components/device';
import {runInBrowser} from './web/runInBrowser';

runInBrowser(device);
