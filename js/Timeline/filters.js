export const NO_FILTER = {types: [], from: '', to: ''};

export const isFiltered = ({types, from, to, search}) => Boolean(types.length > 0 || from || to || search);
