import { screen } from '@testing-library/react-native';

import { press, renderApp, typeText } from '../renderApp';

it('2. prefills sensor, megapixels, aperture and stabilisation from the catalogue', async () => {
  await renderApp('/gear');

  await press('Search the catalogue');
  await typeText('Search the catalogue', 'X100');
  await press(/X100VI/);

  expect(await screen.findByRole('radio', { name: 'APS-C' })).toBeChecked();
  expect(screen.getByLabelText('Megapixels')).toHaveDisplayValue('40.2');
  expect(screen.getByLabelText('Widest aperture')).toHaveDisplayValue('2');
  expect(screen.getByRole('radio', { name: 'Stabilised' })).toBeChecked();
});
