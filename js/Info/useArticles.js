import {useBundled} from '../controls/useBundled';

const ARTICLES = {en: () => import('../../json/articles/en.json'), de: () => import('../../json/articles/de.json')};

/** Each article's `{title, sections}` by its code, once they are loaded. */
export const useArticles = () => useBundled('articles', ARTICLES);
