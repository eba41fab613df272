export const homeEn = {
  home: {
    greetings: {
      morning: 'Good morning, {{name}}',
      afternoon: 'Hello, {{name}}',
      evening: 'Good evening, {{name}}',
    },
    speech: {
      unavailable: "I can't see inside your bag just now.",
      firstDay: "Just one thing to start.\nI'll help.",
      pending: "Just one thing today.\nLet's find it together.",
      resumed: 'Good to see you.\nOne at a time is fine.',
      done: "Well done!\nThat's one less worry.",
      complete: 'All packed.\nRest a little easier.',
      reviewDue: "It's been a while.\nShall we look inside?",
      empty: "There's nothing on your list.",
    },
    todayCaption: "Today's one thing",
    doneCaption: "Today's one thing, done",
    doneTitle: 'Packed',
    customReason: 'You added this one yourself, so it matters to you.',
    gotIt: 'Got it',
    tomorrow: 'Tomorrow: {{item}}',
    streak: 'day streak',
    streakLabel_one: '{{count}}-day streak',
    streakLabel_other: '{{count}}-day streak',
    bestStreak: 'best {{count}}',
    packed: 'packed',
    complete: {
      caption: 'Everything is packed',
      title: 'Your bag is ready',
      message: "Every 3 months we'll check the dates and batteries together.",
      action: 'Check it early',
    },
    reviewDue: {
      caption: 'Every 3 months',
      title: 'Time for a bag check',
      message:
        'Dates, batteries and sizes change while a bag waits. A few minutes keeps it ready.',
      action: 'Start the check',
    },
    empty: {
      title: 'Choose what to pack',
      description: 'Put items back on your list, or add your own.',
    },
    unavailable: {
      title: "Today's item is waiting",
      description: 'Tap to load it again',
    },
    expired_one: '{{count}} item has expired',
    expired_other: '{{count}} items have expired',
    expiring_one: '{{count}} item expires soon',
    expiring_other: '{{count}} items expire soon',
    expiryDescription: 'See what to replace',
    setup: {
      title: 'My emergency set-up',
      description: 'Add someone to text for help',
    },
    comfort: {
      title: 'Rest with Yoru',
      description: 'A song, or a slow breath',
    },
  },
};
