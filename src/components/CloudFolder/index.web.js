export const cloudFolder = {kind: 'needsPhone'};
