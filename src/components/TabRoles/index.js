export const TAB_ROLES = {bar: 'tablist', tab: 'tab'};
