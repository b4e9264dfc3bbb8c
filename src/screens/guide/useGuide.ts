import {createSelector} from '@reduxjs/toolkit';

import {useCatalogRefresh} from '../../api/catalog';
import type {GuideArticle} from '../../api/types.generated';
import {useLanguage, type Language} from '../../i18n';
import {selectGuide} from '../../store/catalogSelectors';
import {useAppSelector} from '../../store/hooks';
import type {RootState} from '../../store/rootReducer';
import {sortByText} from '../../utils/search';
import {getPlainText, parseArticle, type TextBlock} from './articleHtml';

const WORDS_PER_MINUTE = 150;

export interface Article extends GuideArticle {
  blocks: TextBlock[];
  plainText: string;
  readingMinutes: number;
}

function prepareArticle(published: GuideArticle, language: Language): Article {
  const article =
    language === 'en' && published.english
      ? {...published, summary: undefined, ...published.english}
      : published;
  const blocks = parseArticle(article.body);
  const plainText = getPlainText(blocks);
  const readingMinutes = Math.ceil(
    plainText.split(/\s+/).length / WORDS_PER_MINUTE,
  );
  return {...article, blocks, plainText, readingMinutes};
}

const selectLocalizedGuide = createSelector(
  [selectGuide, (_state: RootState, language: Language) => language],
  (guide, language) =>
    guide && {
      articles: sortByText(
        guide.articles.map(article => prepareArticle(article, language)),
        article => article.title,
      ),
      labProfile: guide.labProfile,
    },
);

/** Returns the cached guide in the app's language. `data` is undefined until the first load. */
export function useGuide() {
  const language = useLanguage();
  const data = useAppSelector(state => selectLocalizedGuide(state, language));
  return {data, ...useCatalogRefresh('guide')};
}
