import { t } from '..';

it.each(['%{time}', '$& $1 $$', '_#$#_'])('inserts the parameter "%s" verbatim', (place) => {
  expect(t('reminders.notification.body', { place, time: '20:41' })).toContain(place);
});
