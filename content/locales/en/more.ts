export const moreEn = {
  more: {
    subtitle: 'Settings, family and your data',
    emergencySection: 'For an emergency',
    dataSection: 'Your data',
    appSection: 'Sonaneko',
    contacts: {
      title: 'Family contacts',
      description: "Who gets “I'm safe” and “Help”",
    },
    setup: {
      title: 'Emergency set-up',
      description: 'Try the light and the alarm',
    },
    voices: {
      title: 'Family voices',
      description: 'For a child to play any time',
    },
  },
  export: {
    title: 'Export',
    description:
      'Your only backup. The file holds private data, so keep it somewhere safe.',
    progress: 'Putting everything into one file…',
    voicesOmitted:
      "The file has everything except these voices, which couldn't be read: {{labels}}. Record them again, then export once more.",
    errors: {
      unreadable:
        "Some of your data can't be read just now, so the file would be incomplete. Restart the app, then export again.",
      failed:
        "The file couldn't be made or shared. Check that the phone has free space, then try again.",
    },
  },
  import: {
    title: 'Import',
    description: 'Restore an exported file',
    progress: 'Opening the file…',
    restoreButton: 'Restore from an exported file',
    confirmTitle: 'Restore this file?',
    replaceWarning:
      "It replaces everything now in Sonaneko on this phone. This can't be undone.",
    replace: 'Replace',
    restore: 'Restore',
    owner: "{{name}}'s data",
    exportedOn: 'Exported on {{date}}',
    labels: {
      checked: 'Items packed',
      customItems: 'Own items',
      bestStreak: 'Best streak',
      contacts: 'Family contacts',
      periods: 'Period records',
      voices: 'Family voices',
    },
    counts: {
      checked: '{{count}}',
      customItems: '{{count}}',
      bestStreak_one: '{{count}} day',
      bestStreak_other: '{{count}} days',
      contacts: '{{count}}',
      periods: '{{count}}',
      voices: '{{count}}',
    },
    done: 'Your data is restored.',
    checkSetup: 'Check set-up',
    unchanged: 'Nothing on this phone has changed.',
    writeFailed:
      "The file couldn't be restored, and nothing has changed. Check that the phone has free space, then try again.",
    errors: {
      foreignFile: {
        title: "This isn't a Sonaneko file",
        message:
          'Choose the file that Export made. Its name starts with “sonaneko” and ends in “.json”. If it came in a zip, unzip it first.',
      },
      damaged: {
        title: 'This file is damaged',
        message:
          'It may have been cut short, edited, or saved in a text encoding other than UTF-8. Download the original again, or make a new export.',
      },
      newerVersion: {
        title: 'This file is from a newer version',
        message: 'Update Sonaneko on this phone, then choose the file again.',
      },
      tooLarge: {
        title: 'This file is too large',
        message:
          'A Sonaneko file is never over 20 MB. Choose the one whose name starts with “sonaneko”.',
      },
      unreadable: {
        title: "This file couldn't be opened",
        message:
          "If it's in a cloud drive or an email, download it to this phone first, then choose it again.",
      },
    },
  },
  deleteProfile: {
    title: 'Delete my profile',
    description: 'Erase it all and start again',
    confirmTitle: 'Delete everything?',
    message:
      "Your answers, bag, contacts, period records, voices and reminders will be erased from this phone. This can't be undone.",
    exportHint:
      'To keep a copy, cancel and export first. Files you have already saved elsewhere are not deleted.',
    confirm: 'Delete all',
    done: 'Your profile has been deleted.',
    failed:
      "Your profile couldn't be deleted, and nothing has changed. Check that the phone has free space, then try again.",
  },
  donations: {
    title: 'Donation report',
    description: 'Where part of each sale goes',
    pledgeCaption: 'Our pledge',
    pledge: 'Part of each sale helps women in disasters',
    speech: 'It goes to a nonprofit that supports them. Thank you!',
    emptyTitle: 'No donation has been made yet',
    emptyMessage: 'The first report will appear here.',
    upcoming: 'What we will report',
    facts: {
      amount: {
        title: 'The amount',
        description: 'In yen, for each sales period, with the total so far',
      },
      receipt: {
        title: 'The receipt',
        description:
          "A picture of the nonprofit's receipt that you can enlarge",
      },
      timing: {
        title: 'After every donation',
        description: 'Each report arrives with the next app update',
      },
    },
    reports: 'By sales period',
    total_one: 'given so far, in {{count}} donation',
    total_other: 'given so far, in {{count}} donations',
    amount: '¥{{amount}}',
    period: '{{first}} – {{last}}',
    viewReceipt: 'View receipt',
    receipt: 'Receipt',
    receiptLabel: 'Receipt for {{amount}}, {{period}}',
    zoom: 'Zoom',
    scale: '{{scale}}×',
  },
  about: {
    title: 'About Sonaneko',
    heading: 'About',
    description: 'Privacy, sources and credits',
    version: 'Version {{version}}',
    speech:
      "I'm Yoru. “Sonae” means being ready, and “neko” means cat. That's me!",
    privacy: {
      title: 'Your data stays on this phone',
      storage:
        'There is no account, no advertising and no analytics. Your answers, contacts, period records and voices are never sent to us.',
      sharing:
        'Something leaves the phone only when you send a text, share or export. Sonaneko makes no cloud backup, so export before you change phones.',
    },
    permissionSection: 'Why we ask for permissions',
    permissions: {
      notifications: {
        title: 'Notifications',
        reason:
          "For today's item, expiry dates, supplies and bag checks. They never mention anything private.",
      },
      location: {
        title: 'Location',
        reason:
          "To put where you are in your “I'm safe” and “Help” texts. It is never stored.",
      },
      camera: {
        title: 'Camera',
        reason: 'Only to switch the light on. No photo or video is taken.',
      },
      microphone: {
        title: 'Microphone',
        reason: 'Only while you record a family voice.',
      },
    },
    contentSection: 'The advice in Sonaneko',
    sources: {
      title: 'Sources',
      description: 'The public guidance behind the bag and the articles',
      note: 'These publishers have not reviewed or endorsed Sonaneko. Guidance changes, so check their latest advice too.',
    },
    notMedical:
      'Sonaneko gives general information for preparing, not medical advice. Ask a doctor, midwife or pharmacist about your health and medicines. In a disaster, follow official instructions.',
    creditSection: 'Credits',
    credits: {
      font: {
        title: 'Typeface',
        description:
          'Zen Maru Gothic\n© 2021 The Zen Maru Gothic Project Authors\nSIL Open Font License 1.1',
      },
      icons: {
        title: 'Icons',
        description: 'Material Design Icons\nPictogrammers\nApache License 2.0',
      },
      japaneseVoice: {
        title: 'Japanese voice and humming',
        description:
          'Synthesised with HTS voice tohoku-f01. Pitch, timing and timbre modified.\n© 2015 Intelligent Communication Network (Ito-Nose) Laboratory, Tohoku University\nCC BY 4.0 creativecommons.org/licenses/by/4.0',
      },
      englishVoice: {
        title: 'English voice',
        description:
          'Synthesised with CMU ARCTIC SLT, then modified.\n© 2003 Carnegie Mellon University',
      },
    },
    libraries: {
      title: 'Open-source libraries',
      description: 'React Native, Expo and others, with their licences',
    },
    license: 'Licence',
    noNotice:
      'This library is published under the {{license}} licence, without a separate notice.',
  },
};
