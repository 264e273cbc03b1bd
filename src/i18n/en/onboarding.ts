export const onboarding = {
  skip: 'Skip',
  progress: 'Step %{number} of %{total}',
  introduction: {
    title: 'The right light.\nThe right settings.',
    start: 'Get started',
    restore: 'Restore from a backup',
    advice: {
      title: 'Settings for your own gear',
      message: 'Shutter, aperture and ISO, each with its reason.',
    },
    planner: {
      title: 'Know when to be there',
      message: 'Golden hour, the Moon and the stars, even offline.',
    },
    privacy: { title: 'Yours alone', message: 'No account, no ads, no tracking.' },
  },
  location: { later: 'Not now' },
  gear: {
    title: 'What do you shoot with?',
    message: 'Every setting is worked out for your sensor and lens.',
    photo: 'Read them from a photo',
    finish: 'Get my settings',
    later: 'I’ll add them later',
  },
};
