export const pro = {
  name: 'Fieldstop Pro',
  badge: 'Pro',
  seePro: 'See Fieldstop Pro',
  notNow: 'Not now',
  goUnlimited: 'Go unlimited',
  usage: {
    body: '%{used} of %{limit} free bodies',
    lens: '%{used} of %{limit} free lenses',
    accessory: '%{used} of %{limit} free accessories',
    session: '%{used} of %{limit} free sessions',
    sheet: '%{used} of %{limit} free sheets',
  },
  reason: {
    general: {
      title: 'Everything Fieldstop can do, for good',
      message: 'Pay once. Every future update is included.',
    },
    body: {
      title: 'Room for every camera you own',
      message: 'Free holds %{limit} bodies. Pro has no limits.',
    },
    lens: {
      title: 'Room for every lens in your bag',
      message: 'Free holds %{limit} lenses. Pro has no limits.',
    },
    accessory: {
      title: 'Room for the whole bag',
      message: 'Free holds %{limit} accessories. Pro has no limits.',
    },
    session: {
      title: 'Keep every shoot you go on',
      message: 'Free holds %{limit} sessions. Pro has no limits.',
    },
    sheet: {
      title: 'Keep every setting that worked',
      message: 'Free holds %{limit} sheets. Pro has no limits.',
    },
    expert: {
      title: 'Get snow, backlight and speed right',
      message: 'Expert mode adds reflectance, light direction and exact subject speed.',
    },
    style: {
      title: 'Settings in your own style',
      message: 'Go bright or moody, and let your best sessions set the default.',
    },
    conditions: {
      title: 'Settings for the light outside now',
      message: 'Pro reads the sun’s height and the cloud where you are.',
    },
    scene: {
      title: 'Point at a scene, get the settings',
      message: 'Pro finds the subject and reads the light, all on your phone.',
    },
    reminders: {
      title: 'Never miss the good light',
      message: 'Get an alert before golden or blue hour, on the days you choose.',
    },
    gallery: {
      title: 'Your photos, with their settings',
      message: 'Import many at once, rate them and sort them by gear.',
    },
    statistics: {
      title: 'See how you really shoot',
      message: 'Your keeper rate, favourite lens, focal lengths and ISO.',
    },
    sync: { title: 'The same bag on every phone', message: 'Private sync, with no account to create.' },
  },
  table: {
    free: 'Free',
    pro: 'Pro',
    unlimited: 'Unlimited',
    included: 'included',
    excluded: 'not included',
    rowLabel: '%{feature}. Free: %{free}. Pro: %{pro}.',
    gear: 'Bodies, lenses, extras',
    journal: 'Sessions and sheets',
    assistant: 'Assistant',
    basic: 'Basic',
    expert: 'Expert',
    scene: 'Scene analysis',
    reminders: 'Light reminders',
    gallery: 'Gallery and statistics',
    sync: 'Sync across devices',
    updates: 'All future updates',
  },
  buy: 'Buy Pro · %{price}',
  buyWithoutPrice: 'Buy Pro',
  loadingPrice: 'Asking the store',
  buying: 'Waiting for the store',
  restore: 'Restore',
  terms: 'One purchase. No subscription, no ads, no tracking.',
  notice: {
    pending: {
      title: 'Waiting for approval',
      message: 'Pro unlocks by itself once the store confirms the payment.',
    },
    cancelled: { title: 'Purchase cancelled', message: 'You haven’t been charged.' },
    failed: {
      title: 'The purchase didn’t go through',
      message: 'Check your payment method in the store, then try again.',
    },
    unreachable: { title: 'Can’t reach the store', message: 'Check your connection, then try again.' },
    unavailable: {
      title: 'The store isn’t available',
      message: 'Pro can’t be bought or restored in this version of Fieldstop.',
    },
    nothingToRestore: {
      title: 'No purchase found',
      message: 'Sign in to the store account that bought Pro, then restore again.',
    },
    notSaved: {
      title: 'Pro couldn’t be switched on',
      message: 'The store has your purchase, but this phone couldn’t save it. Tap Restore.',
    },
    refunded: {
      title: 'Your purchase was refunded',
      message: 'Everything you saved is still here to read, edit and export.',
    },
  },
  owned: {
    unlockedTitle: 'Welcome to Pro',
    unlockedMessage: 'Thank you. Everything is unlocked, and you can carry on where you left off.',
    alreadyTitle: 'You have Pro',
    alreadyMessage: 'Everything is unlocked. On a new phone, tap Restore to bring it with you.',
    plan: 'Plan',
    planValue: 'One-time purchase',
    limits: 'Gear and journal',
    verifiedAt: 'Confirmed by the store',
    continue: 'Continue',
  },
  restored: 'Pro is restored.',
};
