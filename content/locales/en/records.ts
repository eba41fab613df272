export const recordsEn = {
  records: {
    subtitle: 'So you never run out of pads',
    add: 'Add record',
    range: {
      sameMonth: '{{startDay}}–{{endDay}} {{month}}',
      differentMonths: '{{start}} – {{end}}',
      open: 'From {{start}}',
    },
    summary: {
      dayUnit: 'days',
      average: 'average cycle',
      next: 'next, roughly',
      noDate: 'No date',
      notMedical: 'For preparing only. Not a medical prediction.',
      addAnother: 'Add another record.',
      oneRecord:
        'With two start dates I can work out your cycle. An earlier one works too.',
      noValidCycle:
        'I need two start dates that are {{min}} to {{max}} days apart to work out your cycle.',
    },
    today: {
      idle: 'Has your period started?',
      overdue: 'The expected days have passed. Record your latest period.',
      ongoing: 'Day {{day}} of your period',
      recorded: 'Today is recorded. Take it easy.',
      start: 'Started today',
      end: 'Ended today',
      startSaved: 'Start recorded.',
      endSaved: 'End recorded.',
    },
    log: {
      title: 'Past periods',
      year: '{{year}}',
      cycleLength_one: '{{count}} day',
      cycleLength_other: '{{count}} days',
      cycleDay: 'Day {{day}}',
      notAveraged: 'Not counted in the average',
      missed: 'Missed a record?',
      editHint: 'Edits this record',
    },
    empty: {
      title: 'No records yet',
      message:
        "Tell me when your period starts. Before the next one, I'll ask if your bag has enough pads.",
      addEarlier: 'Add an earlier period',
      privacy:
        'Records stay on this phone, and notifications never mention your period.',
    },
    off: {
      title: 'Period records are off',
      message:
        "I won't ask about pads. Anything you've recorded stays on this phone.",
      action: 'Turn on records',
    },
    pregnant: {
      title: 'Paused during pregnancy',
      message:
        "I won't work out dates or ask about pads for now. Anything you've recorded is kept.",
      action: 'Update my household',
    },
    unreadable: {
      title: "I can't open your records",
      message: 'Nothing has been erased. Try again, or restart the phone.',
    },
    form: {
      editTitle: 'Edit record',
      startDate: 'First day',
      endDate: 'Last day (optional)',
      noDate: 'Not set',
      clearEnd: 'Clear the last day',
      delete: 'Delete this record',
      saved: 'Record saved.',
      deleted: 'Record deleted.',
    },
    errors: {
      futureStart: "The first day can't be in the future.",
      futureEnd:
        "The last day can't be in the future. Leave it empty until your period ends.",
      endBeforeStart: "The last day can't be before the first day.",
      duplicate: 'You already have a record that starts on {{date}}.',
      overlap: 'These days overlap another record ({{range}}).',
    },
  },
  periodBanner: {
    title: 'Enough pads in your bag?',
    description: 'Your next period may be near.',
    enough: 'Enough',
    needMore: 'Need more',
    enoughMessage: "Good. I'll ask again before the next one.",
    needMoreMessage: 'Pads are on your shopping list.',
    viewList: 'View list',
  },
};
