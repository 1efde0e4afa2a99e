export const settingsScreens = {Settings: {load: () => import('./SettingsScreen')}};
