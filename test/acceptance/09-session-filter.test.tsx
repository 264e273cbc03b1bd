import { screen } from '@testing-library/react-native';

import { createLensFixture, createSessionFixture } from '../fixtures/records';
import { press, renderApp } from '../renderApp';

it('lists exactly the 2 of 3 sessions that used the filtered lens', async () => {
  const lensA = createLensFixture({ model: 'Lens A' });
  const lensB = createLensFixture({ model: 'Lens B' });
  const sessions = [
    createSessionFixture({ title: 'Shoot 1', gearIds: [lensA.id] }),
    createSessionFixture({ title: 'Shoot 2', gearIds: [lensB.id] }),
    createSessionFixture({ title: 'Shoot 3', gearIds: [lensA.id, lensB.id] }),
  ];
  await renderApp('/journal', { records: { gear: [lensA, lensB], sessions } });

  await press('Gear', 'button');
  await press(/Lens A/);

  expect(
    screen
      .getAllByText(/^Shoot \d$/)
      .map(({ props }) => props.children)
      .sort(),
  ).toEqual(['Shoot 1', 'Shoot 3']);
});
