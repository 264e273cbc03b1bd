export const sync = {
  heading: 'Sync',
  toggle: 'Sync across devices',
  toggleHint: 'Private, with no account',
  lockedHint: 'The same gear and journal on every phone',
  proBadge: 'Pro',
  footnote:
    'On your other phone, restore Pro and turn on sync. Image files stay on the phone that added them; a backup carries them across.',
  unavailable: {
    title: 'Sync isn’t available in this version',
    message: 'To move your data to another phone, make a backup and restore it there.',
  },
  syncNow: 'Sync now',
  tryAgain: 'Try again',
  openPro: 'Restore or buy Pro',
  upToDate: {
    title: 'Up to date',
    today: 'Last synced today at %{time}',
    earlier: 'Last synced on %{date} at %{time}',
  },
  syncing: {
    title: 'Syncing…',
    checking: 'Checking for changes',
    sending: { one: 'Sending 1 change', other: 'Sending %{total} changes' },
    sent: 'Sent %{completed} of %{total} changes',
    received: 'Received %{completed} changes so far',
    progressLabel: 'Sync progress',
  },
  paused: {
    title: 'Sync paused',
    queued: { one: '1 change queued', other: '%{total} changes queued' },
    nothingQueued: 'No changes queued',
    offline: 'You’re offline. Sync carries on when you reconnect.',
    unreachable: 'The sync service isn’t answering. Fieldstop keeps trying.',
    storeUnreachable: 'The store couldn’t confirm your purchase just now. Fieldstop keeps trying.',
    storeNotConfigured: 'The sync service can’t check purchases from your store yet.',
    notEntitled: 'Sending changes needs Pro, which isn’t active on this phone.',
    purchaseInvalid: 'The store didn’t recognise your purchase. Restore it in Settings, then try again.',
    purchasePending: 'Your payment is still pending. Sync starts once it clears.',
    purchaseRevoked: 'Your purchase was refunded, so changes are no longer sent.',
    updateRequired: 'Update Fieldstop to carry on syncing.',
    invalidRecord:
      'The sync service refused some changes. They’re safe on this phone, and the rest has synced.',
    recordTooLarge:
      'An item is over the %{kilobytes} KB sync limit. Shorten its notes or link fewer photos. The rest has synced.',
    quotaExceeded: 'Your cloud copy is at its limit of %{limit} items. New ones stay on this phone.',
    deviceError: 'This phone couldn’t save what it synced. It may be out of storage.',
  },
  stopped: {
    cloudDeleted: {
      title: 'Cloud copy deleted',
      message: 'Everything is still on this phone. Turn on sync to upload it again.',
    },
    purchaseChanged: {
      title: 'Sync was turned off',
      message:
        'This phone now has a different Pro purchase. Turn on sync to merge its data with that purchase’s.',
    },
  },
  deleteCopy: {
    action: 'Delete cloud copy',
    running: 'Deleting cloud copy…',
    title: 'Delete your cloud copy?',
    message: 'Nothing is deleted from this phone or any other. Sync turns off on all of them.',
    failed: 'Couldn’t delete the cloud copy. Check your connection and try again.',
  },
};
