export const profileEn = {
  profile: {
    questions: {
      household: {
        label: 'Household',
        title: 'Who do you live with?',
        hint: "I'm Yoru. Choose all that fit, and I'll pack your bag around them.",
      },
      topWorry: {
        label: 'Biggest worry',
        title: 'What worries you most?',
        hint: "Pick one. We'll gather those things early.",
      },
      periodTracking: {
        label: 'Period records',
        title: 'Keep a period record?',
        hint: 'When your next one is near, I can ask if your bag has enough pads.',
      },
      displayName: {
        label: 'Name',
        title: 'What shall I call you?',
        hint: "Your name signs your “I'm safe” and “Help” texts, so use one your family knows.",
      },
      reminderTime: {
        label: 'Daily reminder',
        title: 'When shall I remind you?',
        hint: "One gentle nudge a day, and none once you've packed that day's item.",
      },
    },
    household: {
      alone: 'Just me',
      partner: 'A partner',
      children: 'Children',
      parents: 'Parents, or someone I care for',
      pets: 'Pets',
      pregnant: "I'm pregnant",
    },
    counts: {
      children: 'How many children',
      parents: 'How many in your care',
      pets: 'How many pets',
    },
    worries: {
      hygiene: {
        title: 'Periods and hygiene',
        description: 'Pads, toilets, no bath',
      },
      safety: {
        title: 'My safety',
        description: 'Dark nights, crowded shelters',
      },
      health: {
        title: 'Health and medicine',
        description: 'Running out, or falling ill',
      },
      familyCare: {
        title: 'Caring for my family',
        description: 'Children, parents, pets',
      },
      generalPreparedness: {
        title: 'Not knowing what to do',
        description: 'Start me on the basics',
      },
    },
    tracking: {
      on: {
        title: 'Yes, keep a record',
        description: 'Just the dates, with one tap',
      },
      off: { title: 'No, thanks', description: 'You can turn it on later' },
      privacyNote:
        'Records stay on this phone, and notifications never mention your period.',
      pregnancyNote:
        "I'll pause this while you're pregnant. You can leave it on for afterwards.",
    },
    nameLabel: 'Your name',
    nameHint: 'A nickname is fine. Up to {{max}} characters.',
    everyDayAt: 'Every day at',
    hour: 'Hour',
    minute: 'Minute',
    errors: {
      noHousehold: 'Choose at least one.',
      noWorry: 'Choose the one that is closest.',
      emptyName: 'Enter a name, so your family knows who is texting.',
      longName: 'Keep it to {{max}} characters or fewer.',
    },
  },
  onboarding: {
    step: '{{step}} of {{total}}',
    next: 'Next',
    finish: 'Build my bag',
    privacy: 'No account. Everything stays on this phone.',
    reveal: {
      caption_one: '{{count}} item, chosen for you',
      caption_other: '{{count}} items, chosen for you',
      title: "Here's your bag, {{name}}",
      speech: 'I put these first.\nOne a day is plenty.',
      start: "See today's item",
      reasons: {
        pregnancy: "Because you're expecting",
        child: 'Because you live with children',
        care: 'Because you care for someone',
        pet: 'Because you have a pet',
        worry: 'For what worries you most',
        baseOrder: 'Often missing in shelters',
      },
    },
  },
  settings: {
    title: 'Settings',
    description: 'Answers, reminder, language',
    answers: 'Your answers',
    language: 'Language',
    theme: 'Theme',
    themes: { system: 'Automatic', light: 'Light', dark: 'Dark' },
    on: 'On',
    off: 'Off',
    saved: 'Saved.',
    bagUpdated: 'Your bag is reordered. All your checks are kept.',
    dependents: {
      children_one: '{{count}} child',
      children_other: '{{count}} children',
      parents_one: '{{count}} person in my care',
      parents_other: '{{count}} people in my care',
      pets_one: '{{count}} pet',
      pets_other: '{{count}} pets',
    },
  },
};
