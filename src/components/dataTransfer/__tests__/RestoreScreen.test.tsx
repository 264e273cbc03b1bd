import { screen } from '@testing-library/react-native';

import { loadRecords } from '@/store/records/editRecords';

import { MemoryFile } from '../../../../dev/fakes/MemoryFile';
import { createArchiveFile, createJsonFile } from '../../../../test/fixtures/backups';
import { createBodyFixture, createGearFixture } from '../../../../test/fixtures/records';
import { advanceTimers, press, renderApp } from '../../../../test/renderApp';

const tripod = createGearFixture({ photos: ['tripod.jpg'] });
const threeBodies = [createBodyFixture(), createBodyFixture(), createBodyFixture()];

function createTripodArchive() {
  return createArchiveFile({ gear: [tripod] }, { 'tripod.jpg': 'image' });
}

async function chooseFile(content: MemoryFile, options?: Parameters<typeof renderApp>[1]) {
  const app = await renderApp('/restore', options);
  app.services.documents.fileToPick = { name: 'backup.zip', content };
  await press('Choose a file');
  return app;
}

it('stays on the first step when the picker is cancelled', async () => {
  await renderApp('/restore');
  await press('Choose a file');
  expect(screen.getByText('Bring everything back')).toBeOnTheScreen();
});

it('previews the changes before it writes', async () => {
  const later = { ...tripod, updatedAt: tripod.updatedAt + 1 };
  const file = await createJsonFile({ gear: [later, createBodyFixture()] });
  const { services } = await chooseFile(file, { records: { gear: [tripod] } });
  expect(screen.getByText('1 added\n1 updated')).toBeOnTheScreen();
  expect(await loadRecords(services, 'gear')).toEqual([tripod]);
});

it('restores records and images on confirmation', async () => {
  const { services } = await chooseFile(await createTripodArchive());
  await press('Restore backup');
  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  expect(await loadRecords(services, 'gear')).toEqual([tripod]);
  expect(await services.mediaStore.get('tripod.jpg')).not.toBeNull();
});

it('says when a JSON export lacks the images', async () => {
  await chooseFile(await createJsonFile({ gear: [tripod] }));
  expect(screen.getByText(/1 image isn’t in this file/)).toBeOnTheScreen();
});

it('offers no restore when nothing would change', async () => {
  await chooseFile(await createJsonFile({ gear: [tripod] }), { records: { gear: [tripod] } });
  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore backup' })).toBeNull();
});

it('shows why it refuses a file', async () => {
  await chooseFile(new MemoryFile((await createTripodArchive()).getBytes().slice(0, 300)));
  expect(screen.getByText(/This ZIP is cut short/)).toBeOnTheScreen();
});

it('opens the Pro screen and writes nothing over the free limit', async () => {
  const { services, getPathname } = await chooseFile(await createJsonFile({ gear: threeBodies }));
  expect(getPathname()).toBe('/pro');
  expect(await loadRecords(services, 'gear')).toEqual([]);
});

it('continues with the same file once Pro is bought', async () => {
  const { services } = await chooseFile(await createJsonFile({ gear: threeBodies }));
  await press(/^Buy Pro/);
  await press('Continue');
  await press('Restore backup');
  expect(await loadRecords(services, 'gear')).toHaveLength(3);
});

it('completes after a failed write', async () => {
  const { services } = await chooseFile(await createJsonFile({ gear: threeBodies }), { isPro: true });
  services.storage.remainingWriteCount = 1;
  await press('Restore backup');
  services.storage.remainingWriteCount = Infinity;
  await press('Carry on');
  expect(await loadRecords(services, 'gear')).toEqual(threeBodies);
});

it('completes after Cancel', async () => {
  const { services } = await chooseFile(await createTripodArchive());
  services.documents.beforeWrite = () => new Promise((resolve) => setTimeout(resolve, 1000));
  await press('Restore backup');
  await press('Cancel');
  await press('Carry on');
  await advanceTimers(1000);
  expect(await services.mediaStore.get('tripod.jpg')).not.toBeNull();
});

it('removes the picked copy when the screen closes', async () => {
  const { services } = await chooseFile(await createTripodArchive());
  await press('Back');
  expect(services.documents.temporaryFiles.size).toBe(0);
});
