export const articlesEn = {
  articles: {
    subtitle: '{{total}} reads from public sources',
    search: 'Search articles',
    topicFilter: 'Topic',
    topics: {
      all: 'All',
      body: 'My body',
      safety: 'Safety',
      family: 'Family',
      hazards: 'Hazards',
      home: 'At home',
    },
    minutes: '{{minutes}} min',
    minutesAndTopic: '{{minutes}} min · {{topic}}',
    read: 'Read',
    progress: '{{readCount}} of {{total}} read',
    resultCount_one: '{{count}} article found',
    resultCount_other: '{{count}} articles found',
    recommendation: {
      caption: "Yoru's pick for you",
      doneCaption: 'Well done',
      doneTitle: "You've read all my picks. Come back any time.",
    },
    noMatch: {
      title: "I couldn't find that",
      message: 'No article mentions “{{query}}”.\nTry a shorter word.',
      topicMessage: 'Nothing under {{topic}} mentions “{{query}}”.',
      action: 'Show all articles',
      topicAction: 'Search every topic',
    },
  },
  reader: {
    sourceCount_one: '{{count}} source',
    sourceCount_other: '{{count}} sources',
    readMark: "I've read this",
    sensitiveReadMark:
      "This one isn't marked automatically, in case someone checks your phone.",
    relatedItems: 'For your bag',
    sources: 'Sources',
    disclaimer:
      'This is general information. In a disaster, follow your local authority. For decisions about your health, ask a doctor or pharmacist.',
  },
  relatedArticles: {
    title: 'Read more',
  },
  sources: {
    descriptionNote: "A description, not the page's title",
  },
};
