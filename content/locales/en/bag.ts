export const bagEn = {
  bag: {
    title: 'My bag',
    progress: '{{checkedCount}} of {{totalCount}} packed',
    progressWithWeight:
      '{{checkedCount}} of {{totalCount}} packed · about {{weight}} kg',
    checklist: 'Checklist',
    shoppingTab: 'Shopping list · {{itemCount}}',
    search: 'Search my bag',
    nextUp: 'Next up',
    results: 'Search results',
    categoryNotApplicable: 'Not applicable to your household',
    noMatch: {
      title: 'Not on the list',
      message:
        'Nothing matches “{{query}}”. If you need it, it belongs in your bag.',
      action: 'Add it as my own item',
    },
    weight: {
      title: 'About {{weight}} kg when full',
      guide: 'Aim for {{weight}} kg or less',
      pregnancyGuide: 'In pregnancy, aim for {{weight}} kg or less',
      over: "That's a lot for one person. Share the load with someone, or keep the heaviest things in a second bag at home.",
      note: "Sonaneko's rough estimate, without your own items, shoes, helmets or pet carriers.",
    },
  },
  shopping: {
    share: 'Share list',
    textTitle: 'Go-bag shopping list',
    textShop: '{{shop}}',
    textLine: '{{title}} ({{quantity}})',
    empty: {
      title: 'Nothing left to buy',
      message: 'Anything you uncheck or need to replace will show up here.',
      action: 'See my checklist',
    },
  },
  celebration: {
    title: 'Your bag is ready!',
    message_one: 'You packed it.\nI am so proud of you.',
    message_other: 'All {{count}} items, one at a time.\nI am so proud of you.',
    storageTitle: 'Keep it where you can see it',
    storageDescription: 'Easy to grab on the way out',
    reviewTitle: "I'll keep an eye on it",
    reviewDescription: 'A quick check every 3 months',
  },
  review: {
    title: 'Bag check',
    description: 'A look inside every 3 months',
    progress: '{{doneCount}} of {{totalCount}} checked',
    nextDate: 'Next review: {{date}}',
    finish: 'Finish the check',
    finished: 'All done. The next review is on {{date}}.',
    noExpiry: 'None of the dates you entered runs out within 30 days.',
    allDates: 'See all dates',
    moreDates: 'See {{count}} more',
    steps: {
      expiry: {
        title: 'Expiry dates',
        description: 'Food, water and medicine',
      },
      batteries: {
        title: 'Batteries',
        description: 'Switch each one on, and recharge',
      },
      season: {
        title: 'Season and sizes',
        description: 'Clothes for the months ahead',
      },
      household: {
        title: 'Your household',
        description: 'Has anyone joined or left?',
        action: 'Update my household',
      },
      contacts: {
        title: 'Family contacts',
        description: 'Are the numbers still right?',
        action: 'Open contacts',
      },
      backup: {
        title: 'A fresh export',
        description:
          'Your only backup. It holds private data, so keep it safe.',
        action: 'Export my data',
      },
    },
  },
  share: {
    title: 'Share my progress',
    description: 'A picture for your stories',
    headlines: {
      today: 'Into my go-bag today',
      inProgress: 'Packing, one thing a day',
      complete: 'My go-bag is ready!',
    },
    more: '+ {{count}} more',
    privateTitle: 'Kept off the picture',
    privateDescription: 'Personal items show only if you pick them',
    failed: "The picture couldn't be shared.",
    asText: 'Share as text',
    text: "I've packed {{checkedCount}} of {{totalCount}} items in my go-bag with Sonaneko.",
  },
};
