import { act, fireEvent, screen } from '@testing-library/react-native';

import { loadRecords, updateRecord } from '@/store/records/editRecords';

import { createFakeServices, type FakeServices } from '../../../../dev/fakes/createFakeServices';
import { createSampleGear } from '../../../../dev/sample/createSampleGear';
import { createBodyFixture, createLensFixture } from '../../../../test/fixtures/records';
import { advanceTimers, pickDateTime, press, renderApp, typeText } from '../../../../test/renderApp';

const UNDO_EXPIRY_MS = 10_000;

function renderSampleGear(url: string) {
  return renderApp(url, { records: createSampleGear() });
}

async function addPhoto({ imageSource }: FakeServices) {
  imageSource.imagesToPick = [imageSource.addImage(new Uint8Array([1]))];
  await press('Add a photo');
  await press('Choose from your photos');
}

describe('list', () => {
  it('shows one total for each currency', async () => {
    const gear = [
      createBodyFixture({ currentValue: 0.1 }),
      createLensFixture({ purchasePrice: 0.2 }),
      createLensFixture({ currency: 'GBP', currentValue: 900 }),
    ];
    await renderApp('/gear', { records: { gear } });
    expect(screen.getByText('€0.30')).toBeVisible();
    expect(screen.getByText('£900')).toBeVisible();
  });

  it('moves to the kind that matches a search', async () => {
    await renderSampleGear('/gear');
    await typeText('Search your gear', 'tripod');
    expect(screen.getByRole('tab', { name: 'Accessories 1' })).toBeSelected();
  });

  it('brings back a deleted item and its maintenance log on Undo', async () => {
    const { services } = await renderSampleGear('/gear');
    fireEvent(screen.getByRole('button', { name: /X-T5/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await advanceTimers();
    expect(await loadRecords(services, 'maintenance')).toHaveLength(0);

    await press('Undo');
    expect(screen.getByRole('tab', { name: 'Bodies 2' })).toBeVisible();
    expect(await loadRecords(services, 'maintenance')).toHaveLength(2);
  });
});

describe('catalogue', () => {
  it('loads on Retry after its file could not be read', async () => {
    const services = createFakeServices();
    const readCatalog = jest.fn(services.bundledData.readCatalog).mockRejectedValueOnce(new Error('ENOSPC'));
    services.bundledData = { ...services.bundledData, readCatalog };
    await renderApp('/gear/add', { services });
    await press('Retry');
    await typeText('Search the catalogue', 'x100vi');
    expect(screen.getByText('Fujifilm X100VI')).toBeVisible();
  });
});

describe('form', () => {
  it('stores values as people type them', async () => {
    const { services } = await renderApp('/gear/edit?kind=lens');
    await typeText('Model', ' 35mm ');
    await typeText('Widest aperture', 'f/2,8');
    await typeText('Purchase price', '1 299,50');
    await pickDateTime(/^Purchase date/, '2026-02-28');
    await press('Save');
    expect(await loadRecords(services, 'gear')).toMatchObject([
      { model: '35mm', maxAperture: 2.8, purchasePrice: 1299.5, purchaseDate: '2026-02-28' },
    ]);
  });

  it('clears a stored value that is outside the range of its field', async () => {
    const lens = createLensFixture({ maxFNumber: 256 });
    const { services } = await renderApp(`/gear/edit?id=${lens.id}`, { records: { gear: [lens] } });
    await typeText('Narrowest aperture', '');
    await press('Save');
    const [savedLens] = await loadRecords(services, 'gear');
    expect(savedLens?.maxFNumber).toBeUndefined();
  });

  it('shows an error at a negative value', async () => {
    await renderApp('/gear/edit');
    await typeText('Current value', '-5');
    await press('Save');
    expect(screen.getByText('Enter 0 or more.')).toBeVisible();
  });

  it('keeps the typed text when the write fails', async () => {
    const { services } = await renderApp('/gear/edit');
    await typeText('Model', 'X-T5');
    services.storage.remainingWriteCount = 0;
    await press('Save');
    expect(screen.getByText(/^Couldn’t save/)).toBeVisible();
    expect(screen.getByLabelText('Model')).toHaveDisplayValue('X-T5');
  });

  it('keeps the typed text while the user buys Pro', async () => {
    const { services } = await renderSampleGear('/gear/edit');
    await typeText('Model', 'X-E5');
    await press('Save');
    await press(/^Buy Pro/);
    await press('Continue');
    await press('Save');
    expect(await loadRecords(services, 'gear')).toContainEqual(expect.objectContaining({ model: 'X-E5' }));
  });

  it('adds one item on a double tap', async () => {
    const { services } = await renderApp('/gear/edit');
    await typeText('Model', 'X-T5');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTimers();
    expect(await loadRecords(services, 'gear')).toHaveLength(1);
  });

  it('asks before discarding an edit', async () => {
    await renderSampleGear('/gear/edit?id=x-t5');
    await typeText('Notes', 'Dropped once');
    await press('Close');
    await press('Keep editing');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Dropped once');
  });

  it('keeps a field that changed in storage while the form was open', async () => {
    const { services } = await renderSampleGear('/gear/edit?id=x-t5');
    await act(() => updateRecord(services, 'gear', 'x-t5', { serial: 'SYNCED' }));
    await typeText('Notes', 'Dropped once');
    await press('Save');
    expect(await loadRecords(services, 'gear')).toContainEqual(
      expect.objectContaining({ serial: 'SYNCED', notes: 'Dropped once' }),
    );
  });
});

describe('images', () => {
  it('keeps a new item when its photo cannot be stored, and stores the photo on Retry', async () => {
    const { services } = await renderApp('/gear/edit');
    await typeText('Model', 'X-T5');
    await addPhoto(services);
    services.mediaStore.shouldFailPuts = true;
    await press('Save');
    expect(await loadRecords(services, 'gear')).toMatchObject([{ photos: [] }]);

    services.mediaStore.shouldFailPuts = false;
    await press('Retry');
    expect(await loadRecords(services, 'gear')).toMatchObject([{ photos: [expect.any(String)] }]);
  });

  it('removes the file of a removed photo only after Undo has expired', async () => {
    const { services } = await renderSampleGear('/gear/x-t5');
    await addPhoto(services);
    await press('Photo 1');
    await press('Remove');
    expect(services.mediaStore.urisByKey.size).toBe(1);

    await advanceTimers(UNDO_EXPIRY_MS);
    expect(services.mediaStore.urisByKey.size).toBe(0);
  });
});

describe('maintenance', () => {
  it('adds a cost to the total', async () => {
    await renderSampleGear('/gear/x-t5');
    await press('Add maintenance');
    await typeText('Cost', '120,50');
    await press('Save');
    expect(screen.getByText('Maintenance · €165.50 in total')).toBeVisible();
  });

  it('keeps a field that sync changed while the editor was open', async () => {
    const { services } = await renderSampleGear('/gear/x-t5');
    await press(/Cleaning/);
    await act(() => updateRecord(services, 'maintenance', 'sensor-clean', { note: 'Synced' }));
    await typeText('Cost', '60');
    await press('Save');
    expect(await loadRecords(services, 'maintenance')).toContainEqual(
      expect.objectContaining({ note: 'Synced', cost: 60 }),
    );
  });

  it('deletes an entry from its editor', async () => {
    await renderSampleGear('/gear/x-t5');
    await press(/Cleaning/);
    await press('Delete');
    expect(screen.queryByText('Cleaning')).toBeNull();
  });
});

describe('lens finder', () => {
  it('opens the assistant with the pressed lens', async () => {
    const { getPathname } = await renderSampleGear('/gear/finder');
    await press('Wildlife');
    await press(/100-400/);
    expect(getPathname()).toBe('/advice');
    expect(screen.getAllByText(/100–400/)).not.toHaveLength(0);
  });

  it('names the focal length to get when no lens fits', async () => {
    await renderSampleGear('/gear/finder');
    await press('Landscape');
    expect(screen.getByText('A lens of about 16 mm would.')).toBeVisible();
  });
});
