import { screen } from '@testing-library/react-native';

import { getArticle } from '@/content/articles/articles';
import { createProfile } from '@/dev/scenarios/sampleData';

import { layOutLists, openTab, pressButton, renderApp } from './renderApp';

export const getTitle = (articleId, language = 'en') =>
  getArticle(articleId).summary[language].title;
const getCardName = articleId => new RegExp(`^${getTitle(articleId)}`);
export const getCard = articleId =>
  screen.getByRole('button', { name: getCardName(articleId) });

export async function openList(settings = {}) {
  const services = await renderApp({ profile: createProfile(), settings });
  await openTab('Articles');
  return services;
}

export async function openReader(articleId, settings = {}) {
  const services = await openList(settings);
  await layOutLists();
  await pressButton(getCardName(articleId));
  return services;
}
