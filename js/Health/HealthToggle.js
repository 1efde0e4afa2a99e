import {AccessToggle} from '../controls/AccessToggle';

export const HealthToggle = () => <AccessToggle feature="health" />;
