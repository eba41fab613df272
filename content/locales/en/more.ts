export const moreEn = {
  more: {
    subtitle: 'Settings, family and your data',
    emergencySection: 'For an emergency',
    dataSection: 'Your data',
    appSection: 'Sonaneko',
    contacts: {
      title: 'Family contacts',
      description: "Who gets your “I'm safe” and “Help” texts",
    },
    setup: {
      title: 'Check my emergency set-up',
      description: 'Try the light and the alarm',
    },
    voices: {
      title: 'Family voices',
      description: 'Record a few words for a child to replay',
    },
  },
  export: {
    title: 'Export',
    description:
      'Your only backup. The file holds private data, so keep it somewhere safe.',
    progress: 'Putting your data and voices into one file…',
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
    description: 'Restore from a file you exported',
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
    checkSetup: 'Check permissions',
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
    description: 'Erase everything and start again',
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
};
