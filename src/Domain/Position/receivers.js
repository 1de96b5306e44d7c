export const DATUMS = [
  { name: 'WGS84', usage: 'The usual datum without corrections.' },
  { name: 'NAD83(2011)', usage: 'Most RTK networks in the US use it.' },
  { name: 'NAD83(PA11)', usage: 'For Hawaii and American Samoa.' },
  { name: 'NAD83(MA11)', usage: 'For Guam and the Northern Mariana Islands.' },
  { name: 'ITRF2014', usage: 'Some satellite correction services use it.' },
  { name: 'ITRF2020', usage: 'Some satellite correction services use it.' },
];

export const RECEIVERS = [
  {
    name: 'Trimble',
    app: 'Trimble Mobile Manager',
    option: 'location sharing',
  },
  { name: 'Eos Arrow', app: 'Eos Tools Pro' },
  { name: 'Bad Elf', app: 'the Bad Elf app for your model' },
  { name: 'Juniper Geode', app: 'Geode Connect' },
  { name: 'Emlid Reach', app: 'Emlid Flow' },
];

/** Returns the steps that make receiver feed the system location service of platform. */
export const listSetupSteps = ({ app, option = 'mock location' }, platform) => {
  const platformSteps =
    platform === 'ios'
      ? [
          'A model certified for iPhone and iPad now replaces the built-in position. Other models can’t.',
          'iOS does not say when a receiver drops out, so watch the accuracy as you record.',
        ]
      : [
          'In Android Settings, open About phone and tap Build number seven times.',
          `In Developer options, tap Select mock location app and choose ${app}.`,
          `Turn on ${option} in that app and leave it running.`,
        ];
  return [
    'Turn on the receiver and pair it in this phone’s Bluetooth settings.',
    `Connect to it in ${app}, and set up your corrections there.`,
    ...platformSteps,
    'Set the receiver datum here to match the one it outputs, then tap Check position.',
  ];
};
