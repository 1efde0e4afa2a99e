// VoiceOver has no trait for a tab, and would read one as plain text.
export const TAB_ROLES = {tab: 'button'};
