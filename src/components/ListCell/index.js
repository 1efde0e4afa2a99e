/** A FlatList's `CellRendererComponent`. On phones, the list's own is right. */
export const ListCell = undefined;
