export const HealthToggle = () => null;
