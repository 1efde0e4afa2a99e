export const timelineScreens = {Timeline: {load: () => import('./TimelineScreen'), nearToday: true}};
