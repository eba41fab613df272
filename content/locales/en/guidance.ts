export const guidanceEn = {
  messageDial: {
    title: 'Message dial 171',
    subtitle: "For when calls don't get through",
    call: 'Call 171',
    record: {
      title: 'Leave a message',
      key: 'Press 1 to record.',
      finish: 'Follow the voice guide, then speak for up to 30 seconds.',
    },
    play: {
      title: 'Hear a message',
      key: 'Press 2 to play.',
      finish: 'Follow the voice guide and listen.',
    },
    dial: 'Call 171.',
    enterNumber:
      "Enter your family's agreed number with its area code. Mobiles work too.",
    familyNumbers: "Your family's numbers",
    practice: {
      title: 'Practice days',
      description: '171 normally opens only in a disaster and on these days.',
      today: 'You can practise today',
      monthly: 'The 1st and 15th of every month',
      january: '1–3 and 15–21 January',
      september: '30 August to 5 September',
    },
    source: 'Sources: NTT East, NTT West,\nGovernment Public Relations Online',
  },
  afterShaking: {
    title: 'After the shaking',
    progress: '{{doneCount}} of {{totalCount}} done',
    tsunami: {
      title: 'By the sea or a river? Get to high ground now.',
      description:
        "A tsunami can come before any warning. Don't go back for your bag.",
    },
    steps: {
      protect: {
        title: 'Protect yourself first',
        description: 'Stay under a table or similar until the shaking stops.',
      },
      fire: {
        title: 'Check for fire',
        description: 'Turn off flames. Put out a small fire calmly.',
      },
      shoes: {
        title: 'Put on shoes',
        description:
          "Watch for glass and fallen furniture. Don't rush outside.",
      },
      exit: {
        title: 'Open a way out',
        description: 'Open a door or a window.',
      },
      walls: {
        title: 'Keep away from walls',
        description:
          'Outside, stay clear of gates, block walls and hanging wires.',
      },
      people: {
        title: 'Check on people',
        description: 'Your household first, then your neighbours.',
      },
      rescue: {
        title: 'Help each other',
        description: 'Work together on fires, rescue and first aid.',
      },
      information: {
        title: 'Get reliable news',
        description:
          'Listen to the authorities, broadcasters and railway companies.',
      },
      utilities: {
        title: 'Power and gas off',
        description:
          'Before you leave, switch off the breaker and close the gas valve.',
      },
      evacuate: {
        title: 'Leave if danger is near',
        description:
          "Evacuate if a large fire or a tsunami threatens. Don't use lifts.",
      },
    },
    reset: 'Clear the ticks',
    resetDone: 'The ticks are cleared.',
    source:
      'Sources: Tokyo Fire Department, Metropolitan Police Department and local governments',
  },
  helplines: {
    title: 'Helplines',
    exit: 'Quick exit to Home',
    history:
      "Calls stay in your phone's call history. If someone checks your phone, delete them afterwards.",
    danger: 'In danger? Call 110',
    dialByHand:
      "If a # number doesn't dial, enter it on the Phone app's keypad, starting with #. Some IP phones can't reach these numbers.",
    topics: {
      sexualViolence: 'Sexual violence',
      domesticViolence: 'Domestic violence',
      mentalHealth: 'Mental health',
      other: 'Other numbers',
    },
    hours: {
      always: '24 hours',
      byCentre: 'Hours vary by centre',
      byArea: 'Hours vary by area',
      evenings: 'Daily 16:00–21:00',
      nights: 'Nights and holidays',
      weekdays: 'Weekday daytime',
    },
    costs: {
      free: 'Free',
      mostlyFree: 'Free on most lines',
      charged: 'Call charges apply',
    },
    lines: {
      oneStopCentre: {
        name: 'One-stop support centre',
        description:
          'Connects you to the nearest centre for victims of sexual violence.',
      },
      policeSexualCrime: {
        name: 'Police sexual crime line',
        description: "Connects you to your prefecture's police.",
      },
      yorisoi: {
        name: 'Yorisoi Hotline',
        description:
          'For any worry. Press 2 for other languages, whose hours vary.',
      },
      dvPlus: {
        name: 'DV Soudan Plus',
        description:
          'Run by the Cabinet Office. Chat in 10 foreign languages at soudanplus.jp, 12:00–22:00.',
      },
      dvNavi: {
        name: 'DV Soudan Navi',
        description:
          'Connects you to the nearest domestic violence support centre.',
      },
      mentalHealth: {
        name: 'Mental health line',
        description:
          'Connects you to your local public service. Not from 050 numbers.',
      },
      inochi: {
        name: 'Inochi no Denwa',
        description:
          'When life feels too hard. On the 10th of each month, open for 24 hours from 08:00.',
      },
      coastGuard: {
        name: 'Japan Coast Guard',
        description: 'For emergencies at sea.',
      },
      ambulanceAdvice: {
        name: 'Do I need an ambulance?',
        description: 'Not in every area. If it is urgent, call 119.',
      },
      childIllness: {
        name: 'Advice on a sick child',
        description: 'Run by each prefecture. Hours vary.',
      },
      policeAdvice: {
        name: 'Police advice',
        description:
          "For worries that aren't emergencies. Hours vary by prefecture.",
      },
    },
  },
};
