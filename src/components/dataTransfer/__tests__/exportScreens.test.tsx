import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { createBodyFixture, createGearFixture, createLensFixture } from '../../../../test/fixtures/records';
import { advanceTimers, press, renderApp, restartApp, typeText } from '../../../../test/renderApp';

const body = createBodyFixture({ serial: '3A004512', currentValue: 1400 });
const lens = createLensFixture({ serial: '55123908' });
const tripod = createGearFixture();
const records = { gear: [body, lens, tripod] };

const STEP_DELAY_MS = 5000;

function waitForStepDelay(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, STEP_DELAY_MS));
}

describe('export', () => {
  async function startSlowBackup() {
    const app = await renderApp('/export', { records });
    app.services.documents.beforeWrite = waitForStepDelay;
    await press('Back up everything');
    return app;
  }

  it.each([
    [/Back up everything/, 'fieldstop-backup-2027-08-06.zip'],
    [/Gear spreadsheet/, 'fieldstop-gear-2027-08-06.csv'],
  ])('ends %s in the share sheet on the free tier', async (buttonName, name) => {
    const { services } = await renderApp('/export', { records });
    await press(buttonName);
    expect(services.documents.sharedFiles).toMatchObject([{ name }]);
  });

  it('remembers the date of the last backup', async () => {
    const { services } = await renderApp('/export', { records });
    await press('Back up everything');
    await restartApp(services, '/more');
    expect(screen.getByText('Last backup made 6 Aug 2027')).toBeOnTheScreen();
  });

  it('leaves and shares no file after Cancel', async () => {
    const { documents } = (await startSlowBackup()).services;
    await press('Cancel');
    await advanceTimers(100 * STEP_DELAY_MS);
    expect([documents.temporaryFiles.size, documents.sharedFiles.length]).toEqual([0, 0]);
  });

  it('asks before Back stops a running backup', async () => {
    const { getPathname } = await startSlowBackup();
    await press('Back');
    await press('Keep going');
    expect(getPathname()).toBe('/export');
  });

  it('shares nothing after the user leaves a running backup', async () => {
    const { services } = await startSlowBackup();
    await press('Back');
    await press('Stop');
    await advanceTimers(100 * STEP_DELAY_MS);
    expect(services.documents.sharedFiles).toEqual([]);
  });

  it('retries after a failed write', async () => {
    const services = createFakeServices();
    services.documents.writeError = new Error('No space left on device');
    await renderApp('/export', { services, records });
    await press('Back up everything');
    services.documents.writeError = null;
    await press('Retry');
    expect(services.documents.sharedFiles).toHaveLength(1);
  });

  it('says how much space a backup needs', async () => {
    const { services } = await renderApp('/export', { records });
    services.documents.freeBytes = 100;
    await press('Back up everything');
    expect(screen.getByText(/This needs 1.8 kB and your phone has 100 B free/)).toBeOnTheScreen();
  });

  it('keeps the file for another try when the share sheet fails', async () => {
    const { services } = await renderApp('/export', { records });
    services.documents.shareError = new Error('Another share request is being processed now');
    await press('Back up everything');
    services.documents.shareError = null;
    await press('Save or share');
    expect(services.documents.sharedFiles).toHaveLength(1);
  });

  it('reports an image that it left out', async () => {
    await renderApp('/export', { records: { gear: [createGearFixture({ photos: ['absent.jpg'] })] } });
    await press('Back up everything');
    expect(screen.getByText(/1 image was left out/)).toBeOnTheScreen();
  });
});

describe('insurance report', () => {
  function renderInsuranceForm() {
    return renderApp('/export/insurance', { records, preferences: { ownerName: 'Inês Araújo' } });
  }

  it('offers to add gear when there is none', async () => {
    await renderApp('/export/insurance');
    expect(screen.getByRole('button', { name: 'Add gear' })).toBeOnTheScreen();
  });

  it('requires the name of the owner', async () => {
    const { services } = await renderApp('/export/insurance', { records });
    await press(/Create PDF/);
    expect(screen.getByText('Enter the name on your policy.')).toBeOnTheScreen();
    expect(services.printer.printJobs).toEqual([]);
  });

  it('prints the reference on the chosen paper', async () => {
    const { services } = await renderInsuranceForm();
    await typeText(/Claim or police reference/, 'PSP 4471/27');
    await press('US Letter');
    await press('Create PDF · 3 items');
    expect(services.printer.printJobs).toEqual([
      { paperSize: 'letter', html: expect.stringContaining('PSP 4471/27') },
    ]);
  });

  it('prints only the selected items', async () => {
    const { services } = await renderInsuranceForm();
    await press('Select none');
    await press(/X-T5/, 'checkbox');
    await press('Create PDF · 1 item');
    expect(services.printer.printJobs[0]?.html.match(/<h3>.*<\/h3>/g)).toEqual(['<h3>Fujifilm X-T5</h3>']);
  });

  it('cannot print an empty selection', async () => {
    await renderInsuranceForm();
    await press('Select none');
    expect(screen.getByRole('button', { name: 'Select at least one item' })).toBeDisabled();
  });

  it('points out a missing serial number only while its item is selected', async () => {
    await renderInsuranceForm();
    expect(screen.getByText('1 item has no serial number')).toBeOnTheScreen();
    await press(/Travel Tripod/, 'checkbox');
    expect(screen.queryByText('1 item has no serial number')).toBeNull();
  });

  it('opens the editor of the item without a serial number', async () => {
    const { getPathname } = await renderInsuranceForm();
    await press('Add a serial number');
    expect(getPathname()).toBe('/gear/edit');
  });

  it('remembers the name of the owner', async () => {
    const { services } = await renderApp('/export/insurance', { records });
    await typeText('Owner’s name', 'Aiko Tanaka');
    await press(/Create PDF/);
    await restartApp(services, '/export/insurance');
    expect(screen.getByLabelText('Owner’s name')).toHaveDisplayValue('Aiko Tanaka');
  });

  it('returns to the filled form and shares nothing when printing is cancelled', async () => {
    const { services } = await renderInsuranceForm();
    services.printer.beforePrint = waitForStepDelay;
    await typeText(/Claim or police reference/, 'PSP 4471/27');
    await press(/Create PDF/);
    await press('Cancel');
    await advanceTimers(STEP_DELAY_MS);
    expect(screen.getByLabelText(/Claim or police reference/)).toHaveDisplayValue('PSP 4471/27');
    expect(services.documents.sharedFiles).toEqual([]);
  });
});
