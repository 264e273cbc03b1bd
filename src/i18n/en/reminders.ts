export const reminders = {
  channelName: 'Light reminders',
};
