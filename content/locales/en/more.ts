export const moreEn = {
  more: {
    subtitle: 'Settings, family and your data',
    emergencySection: 'For an emergency',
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
};
