export const articlesEn = {
  sources: {
    description: '{{text}} (a description, not the title)',
  },
};
