import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { getDialogStore } from '@/store/dialogStore';
import { loadRecords } from '@/store/records/editRecords';
import { THEMES } from '@/theme/themes';

import { createBodyFixture } from '../../../../test/fixtures/records';
import { advanceTimers, press, renderApp, restartApp } from '../../../../test/renderApp';

afterEach(() => jest.restoreAllMocks());

describe("the system's own views", () => {
  it('are dark in the night theme', async () => {
    const { services } = await renderApp('/more', { preferences: { theme: 'night' } });
    expect(services.systemTheme).toMatchObject({
      colorScheme: 'dark',
      backgroundColor: THEMES.night.colors.background,
    });
  });

  it('follow the device in the system theme', async () => {
    const { services } = await renderApp('/more', { preferences: { theme: 'system' } });
    expect(services.systemTheme.colorScheme).toBeNull();
  });
});

describe("Android's Back", () => {
  it('closes a dialog before a screen that listened earlier is called', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const { services } = await renderApp('/more');
    const { open, close } = getDialogStore(services).getState();
    const openDialog = () => void open({ type: 'confirm', title: 'Delete?', confirmLabel: 'Delete' });
    act(openDialog);
    act(() => close());
    const screenListener = jest.fn(() => true);
    BackHandler.addEventListener('hardwareBackPress', screenListener);
    act(openDialog);

    // Android calls the latest listener first.
    act(() => void addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(getDialogStore(services).getState().isOpen).toBe(false);
    expect(screenListener).not.toHaveBeenCalled();
  });
});

describe('a receipt whose pick outlived the Android activity', () => {
  async function recoverReceipt() {
    const gear = [createBodyFixture({ id: 'body' })];
    const { services } = await renderApp('/gear/body', { records: { gear } });
    jest.spyOn(services.imageSource, 'capturePhoto').mockReturnValue(new Promise(() => {}));
    await press('Add a receipt');
    await press('Take a photo');
    services.imageSource.pendingImages = [services.imageSource.addImage(new Uint8Array([1]))];
    await restartApp(services, '/more');
    await advanceTimers();
    return services;
  }

  it('is stored as a receipt of its item', async () => {
    const services = await recoverReceipt();
    expect(await loadRecords(services, 'gear')).toMatchObject([
      { photos: [], receipts: [expect.any(String)] },
    ]);
  });

  it("is shown on the item's screen", async () => {
    await recoverReceipt();
    expect(screen.getByRole('button', { name: /receipt 1/i })).toBeVisible();
  });
});
