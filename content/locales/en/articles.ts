export const articlesEn = {};
