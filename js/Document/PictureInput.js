import {PAGE_LIMIT} from '../journal/kinds/document';
import {PictureListInput} from './Partials/PictureListInput';

/** The type of a field that holds one picture's name, or null. */
export const PictureInput = {
  Input: PictureListInput,
  props: {limit: 1, noun: 'photo'},
  toTyped: name => (name ? [name] : []),
  fromTyped: ([name]) => ({value: name}),
};

/** The type of a field that holds a document's pages. */
export const PagesInput = {
  Input: PictureListInput,
  props: {limit: PAGE_LIMIT, noun: 'page'},
  toTyped: names => names ?? [],
  fromTyped: names => ({value: names}),
};
