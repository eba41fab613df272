export const commonEn = {
  common: {
    appName: 'Sonaneko',
    back: 'Back',
    cancel: 'Cancel',
    clearSearch: 'Clear search',
    close: 'Close',
    decrease: '{{label}}: decrease',
    delete: 'Delete',
    discard: 'Discard',
    discardMessage: "What you changed hasn't been saved.",
    discardTitle: 'Discard your changes?',
    done: 'Done',
    edit: 'Edit',
    emergency: 'Emergency',
    increase: '{{label}}: increase',
    listSeparator: ', ',
    notNow: 'Not now',
    ok: 'OK',
    openSettings: 'Open Settings',
    retry: 'Try again',
    save: 'Save',
    share: 'Share',
    shareFailed: "Sharing didn't open. Please try again.",
    sos: 'SOS',
    sosLabel: 'SOS, open Emergency',
    tooLong: 'Keep it to {{max}} characters or fewer.',
    undo: 'Undo',
  },
  tabs: {
    home: 'Home',
    bag: 'Bag',
    articles: 'Articles',
    records: 'Records',
    more: 'More',
  },
  launch: {
    loading: 'Opening your bag…',
    storage: {
      title: "I can't open your bag",
      message:
        "Your saved data couldn't be read. Nothing has been erased. Try again, or restart the phone.",
    },
    render: {
      title: "This screen didn't open",
      message:
        'Your data is safe. Try again; the Emergency button below still works.',
      emergencyMessage: 'Try again, or call for help with the buttons below.',
    },
  },
  storage: {
    readFailed: "Some saved data couldn't be read. Nothing has been erased.",
    writeFailed: "Changes aren't saved yet.\nCheck your free space.",
    corrupt: 'Part of your saved data was damaged. Everything else was kept.',
    changeRefused:
      "That change wasn't made, so that your saved data stays safe.",
  },
  notifications: {
    channel: 'Reminders',
    disabled:
      "Notifications are off, so I can't remind you. You'll still see what's due on Home.",
    enable: 'Turn on',
    daily: {
      title: "Today's one thing",
      body: 'Yoru has picked something for your bag. Shall we find it together?',
      itemBody: '{{item}}. Shall we find it together?',
    },
    expiry: {
      title: 'A date is coming up',
      body: 'Something in your bag will need replacing soon.',
      itemBody: '{{item}} will need replacing soon.',
    },
    review: {
      title: 'Time for a bag check',
      body: "It's been 3 months. Let's look at dates and batteries.",
    },
    supplies: {
      title: 'A note from Yoru',
      body: 'I have a quick question about your bag.',
    },
  },
};
