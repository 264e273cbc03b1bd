import { screen } from '@testing-library/react-native';

import { createBodyFixture, createGearFixture, createLensFixture } from '../fixtures/records';
import { press, renderApp } from '../renderApp';

it('completes the progress bar and exports 3 gear records as JSON', async () => {
  const gear = [createBodyFixture(), createLensFixture(), createGearFixture()];
  const { services } = await renderApp('/settings', { records: { gear } });

  await press(/Export and backup/);
  await press(/All records/);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100, max: 100 });
  const exportedJson = services.documents.sharedFiles[0]?.content.getText() ?? '';
  expect(JSON.parse(exportedJson).records.gear).toEqual(gear);
});
