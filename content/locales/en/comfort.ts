export const comfortEn = {
  comfort: {
    stroke: 'Stroke Yoru',
    hint: 'Stroke Yoru to listen',
    hintAgain: 'Stroke Yoru to hear more',
    stop: 'Stop',
    silent: 'No sound just now.',
    purr: 'Purr…',
    modeGroup: 'What Yoru does',
    modes: {
      count: { label: 'Count', invitation: "Let's count to ten" },
      breathe: { label: 'Breathe', invitation: "Let's breathe together" },
      hum: { label: 'Hum', invitation: "I'll hum for you" },
      charm: { label: 'Charm', invitation: 'I know a little charm' },
    },
  },
  voices: {
    title: 'Family voices',
    empty: {
      title: 'A voice to hold on to',
      message:
        'Record up to {{max}} voices, {{seconds}} seconds each. A child can play them with one big button, even with no signal.',
      action: 'Record the first voice',
    },
    unreadable: {
      title: "I can't find the voices just now",
      message: 'They are still saved. Try again, or restart the phone.',
    },
    play: 'Play {{label}}',
    playSlot: '{{label}}, {{picture}}',
    hint: 'Press as many times as you like',
    playing: 'Playing…',
    pictures: {
      rabbit: 'rabbit',
      penguin: 'penguin',
      owl: 'owl',
      tortoise: 'tortoise',
      elephant: 'elephant',
    },
    record: 'Record',
    add: 'Record another voice',
    rerecord: 'Record again',
    rerecordLabel: 'Record again: {{label}}',
    rename: 'Rename',
    renameLabel: 'Rename {{label}}',
    deleteLabel: 'Delete {{label}}',
    duration: '{{seconds}} s',
    slotCount: '{{used}} of {{max}} voices. They stay on this phone.',
    missing: 'The recording of this voice is missing from the phone.',
    unplayable:
      "This voice didn't play. Press again, and if it still won't, record it again.",
    blocked: 'The alarm is on. Stop it first, then try again.',
    full: {
      title: 'All {{max}} places are full',
      message:
        'To add a new voice, delete one or record over it. You can do both from Edit.',
      action: 'Edit voices',
    },
    delete: {
      title: 'Delete “{{label}}”?',
      message: "The recording will be erased, and can't be brought back.",
      done: 'Voice deleted',
    },
    name: {
      label: 'Whose voice is it?',
      empty: 'Enter a name, or choose one below.',
      mum: 'Mum',
      dad: 'Dad',
      grandma: 'Grandma',
      grandpa: 'Grandpa',
    },
  },
  recording: {
    title: 'Record a voice',
    promptTitle: 'Say the child’s name, then something like',
    prompt: '“It’s all right. I love you.\nI’m always thinking of you.”',
    start: 'Start recording',
    ready: 'Up to {{seconds}} seconds',
    readyHint: 'Speak slowly, close to the phone.',
    keepsPrevious: '“{{label}}” stays until you keep the new recording.',
    active: 'Recording…',
    activeHint: 'It stops by itself.',
    secondsLeft_one: '{{count}} second left',
    secondsLeft_other: '{{count}} seconds left',
    stop: 'Finish now',
    recorded: 'Recorded. Have a listen.',
    listen: 'Listen',
    keep: 'Keep this voice',
    saved: '“{{label}}” is saved',
    quiet:
      'That was very quiet. Listen, and record again closer if you need to.',
    problems: {
      interrupted:
        'The recording was interrupted. Your saved voices are unchanged. Please try again.',
      failed:
        "The recording couldn't be saved. Check that the phone has free space and that no other app is using the microphone. Your saved voices are unchanged.",
      tooShort: 'That was too short. Start again, and speak for a few seconds.',
    },
    denied: {
      title: "I can't hear you yet",
      message:
        'Recording needs the microphone. Allow it in Settings, then come back. Voices stay on this phone.',
    },
    discard: {
      title: 'Discard this recording?',
      message: "It hasn't been saved yet.",
    },
  },
};
