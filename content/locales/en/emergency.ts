export const emergencyEn = {
  emergency: {
    title: 'Emergency',
    safe: "I'm safe",
    help: 'Help',
    recipients_one: 'Text 1 person',
    recipients_other: 'Text {{count}} people',
    noRecipients: 'Text your family',
    light: { title: 'Light', caption: 'Flashing' },
    alarm: { title: 'Alarm', caption: 'Very loud', sounding: 'Sounding' },
    police: 'Police',
    fire: 'Fire, ambulance',
    callLabel: 'Call {{phone}}, {{name}}',
    links: {
      messageDial: {
        title: 'Disaster message dial 171',
        description: 'Leave or hear a message',
      },
      afterShaking: {
        title: 'After the shaking',
        description: 'What to do, in order',
      },
      helplines: {
        title: 'Helplines',
        description: 'Sexual violence, abuse, mental health',
      },
      comfort: {
        title: 'Calm down with Yoru',
        description: 'Breathing and family voices',
      },
      setup: {
        title: 'Emergency set-up',
        description: 'Try it without contacting anyone',
      },
    },
    dialByHand: {
      title: "If the call didn't start",
      message:
        'Open the Phone app and enter this number on the keypad, or use another phone.',
    },
  },
  smsBody: {
    safe: "I'm safe.",
    help: 'I need help.',
    location: 'Location: {{position}}',
    unavailable: '(location unavailable)',
    lastKnown: 'Last known at {{time}}: {{position}}',
  },
  statusMessage: {
    loading: 'Opening your contacts…',
    noContacts: {
      title: 'No family contacts yet',
      description: 'Add a number, or choose someone in your messaging app.',
    },
    unreadable: {
      title: "Your contacts couldn't be read",
      description: 'You can still choose someone in your messaging app.',
    },
    retryRead: 'Read my contacts again',
    chooseRecipient: 'Choose who to text',
    locating: {
      title: 'Finding where you are',
      safe: 'Your “I’m safe” text opens within 10\u00a0seconds.',
      help: 'Your “I need help” text opens within 10\u00a0seconds.',
      remaining_one: '1 second left',
      remaining_other: '{{count}} seconds left',
      skip: 'Send now without location',
    },
    opened: {
      safe: '“I’m safe” text opened',
      help: '“I need help” text opened',
      description:
        "Press Send in your messaging app. Sonaneko can't tell whether it arrives.",
    },
    unavailable: {
      title: "This device can't send texts",
      description: 'Use another app, or call instead.',
    },
    failed: {
      title: "The text didn't go through",
      description: 'Try again, or use another app.',
    },
    locationProblems: {
      denied:
        "Location isn't allowed, so the message doesn't say where you are. Add that yourself if you can.",
      disabled:
        "Location is off on this phone, so the message doesn't say where you are. Add that yourself if you can.",
      notFound:
        "Your location wasn't found in time. Add where you are yourself if you can.",
    },
    individualHint:
      'A group message may need mobile data. To be sure, text one person at a time.',
    textContact: 'Text {{name}}',
    contactOpened: 'Opened',
    share: 'Share another way',
  },
  location: {
    title: 'Where you are',
    lastKnown: 'Last known at {{time}}',
    latitude: 'Latitude',
    longitude: 'Longitude',
    hint: 'No address? Read these out to 119.',
    searching: 'Searching. It is quicker outdoors or by a window.',
    failed: "Your location couldn't be found. Messages still work without it.",
    undetermined: 'Allow location, so that your messages say where you are.',
    denied: "Location isn't allowed. Messages still work without it.",
    disabled: 'Location is off on this phone. Messages still work without it.',
    allow: 'Allow location',
  },
  signals: {
    flashing: 'The light is flashing',
    steady: 'The light is on',
    useSteady: 'Steady light',
    useFlashing: 'Flash',
    stopLight: 'Stop light',
    startAlarm: 'Sound alarm',
    stopAlarm: 'Stop alarm',
    lightHint: 'Keep this screen open, and turn its brightness up.',
    screenOnly: 'Screen only: the torch needs camera permission.',
    alarmHint: 'The alarm is sounding.\nDisconnect any earphones.',
    raiseVolume:
      'Turn the volume up with the side buttons, and disconnect any earphones.',
    alarmFailed:
      "The alarm didn't start. Try again, or bang on something hard.",
  },
  emergencySetup: {
    title: 'Emergency set-up',
    progress: '{{readyCount}} of {{totalCount}} ready',
    ready: 'Ready',
    pending:
      "Let's get these ready while things are calm. Nobody will be contacted.",
    complete: "You're all set.\nI feel much better now!",
    contacts: {
      ready_one: '1 person gets your messages',
      ready_other: '{{count}} people get your messages',
      missing: 'Who should hear that you are safe?',
    },
    location: {
      title: 'Location',
      ready: 'Texts say where you are',
      missing: 'Lets texts say where you are',
      disabled: 'Location is switched off on this phone',
    },
    camera: {
      title: 'Camera, for the torch',
      ready: 'The torch flashes too',
      missing: 'No picture is ever taken',
      allow: 'Allow camera',
    },
    tryTitle: 'Try it now',
    tryLight: {
      title: 'Try the light',
      description: 'Flashes twice a second',
    },
    tryAlarm: {
      title: 'Try the alarm',
      description: 'Very loud, even in silent mode',
    },
    alarmWarning: {
      title: 'This will be very loud',
      confirm: 'Sound it',
      message:
        'The alarm plays at full volume, even in silent mode. Take out your earphones, and keep the phone away from ears, babies and pets.',
    },
  },
};
