export const contactsEn = {
  contacts: {
    title: 'Family contacts',
    count: '{{contactCount}} of {{max}}',
    add: 'Add a contact',
    editTitle: 'Edit contact',
    editLabel: 'Edit {{name}}, {{phone}}',
    deleteLabel: 'Delete {{name}}',
    deleteTitle: 'Delete {{name}}?',
    deleteMessage: 'Your emergency messages will no longer go to {{phone}}.',
    saved: '{{name}} is saved.',
    empty: {
      title: "Who should know you're safe?",
      message:
        "Add the people you'd text first. One tap will write to them all, with where you are.",
    },
    unreadable: {
      title: "I can't open your contacts",
      message: 'Nothing has been erased. Try again, or restart the phone.',
    },
    usage:
      '“I’m safe” and “Help” go to everyone here. The numbers stay on this phone.',
    full: 'The list is full at {{max}} people. Delete one to add another.',
    locationPrompt:
      "Next, your phone may ask for location, so that it won't have to in an emergency.",
    name: 'Name',
    phone: 'Phone number',
    phoneHint: 'A mobile that receives texts.\nSpaces and dashes are fine.',
    emptyName: 'Enter a name.',
    phoneErrors: {
      empty: 'Enter a phone number.',
      invalidCharacter:
        'Use digits only, without letters or symbols such as # and *.',
      misplacedPlus: 'A + can only come first, as in +81.',
      tooShort: 'That number is too short. It needs at least {{min}} digits.',
      tooLong:
        'That number is too long. Enter one number of up to {{max}} digits.',
      duplicate: '{{name}} already has this number.',
    },
  },
};
