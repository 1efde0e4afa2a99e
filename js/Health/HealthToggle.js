import {useServices, useSettings} from '../controls';
import {AccessToggle} from '../controls/AccessToggle';

export const HealthToggle = () => (
  <AccessToggle feature="health" service={useServices().health} value={useSettings().healthOn} />
);
