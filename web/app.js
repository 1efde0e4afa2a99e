import {device} from '../src/components/device';
import {runInBrowser} from './runInBrowser';

runInBrowser(device);
