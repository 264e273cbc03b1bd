import { act, screen } from '@testing-library/react-native';

import { loadRecords } from '@/store/records/editRecords';

import { createFakeServices, type FakeServices } from '../../../../dev/fakes/createFakeServices';
import { createJpegFile } from '../../../../test/fixtures/photoFiles';
import { createBodyFixture, createLensFixture } from '../../../../test/fixtures/records';
import { drawSceneImage } from '../../../../test/fixtures/scenes';
import { advanceTimers, press, renderApp } from '../../../../test/renderApp';

const IMAGENET_GROOM_INDEX = 983;
const RECORDS = {
  gear: [
    createBodyFixture({ id: 'body' }),
    createLensFixture({
      id: 'zoom',
      createdAt: 1,
      brand: 'Acme',
      model: 'Zoom',
      focalMinMm: 24,
      focalMaxMm: 70,
      maxAperture: 4,
    }),
    createLensFixture({
      id: 'prime',
      createdAt: 2,
      brand: 'Acme',
      model: 'Prime',
      focalMinMm: 85,
      focalMaxMm: 85,
      maxAperture: 2,
    }),
  ],
};

let services: FakeServices;

function setPickedFile(bytes: Uint8Array) {
  services.imageSource.imagesToPick = [services.imageSource.addImage(bytes)];
}

function suspendInference(): () => void {
  let resumeInference = () => {};
  services.sceneModels.inferenceDelay = new Promise((resolve) => (resumeInference = resolve));
  return resumeInference;
}

const openScene = () => renderApp('/scene', { services, isPro: true, records: RECORDS });

async function analyzePhoto() {
  const app = await openScene();
  await press('Choose from library');
  return app;
}

const getFigures = () =>
  screen.getAllByLabelText(/^(Shutter|Aperture|ISO) /).map(({ props }) => props['aria-label']);

beforeEach(() => {
  services = createFakeServices();
  setPickedFile(createJpegFile());
});

describe('before the analysis', () => {
  it('offers Pro to a free user', async () => {
    await renderApp('/scene', { services });
    expect(screen.getByText('Point at a scene, get the settings')).toBeOnTheScreen();
    expect(screen.queryByText('Take a photo')).toBeNull();
  });

  it('loads no model until there is a photo', async () => {
    await openScene();
    expect(services.sceneModels.loadedModelNames).toEqual([]);
  });

  it('offers import only once the camera is refused', async () => {
    services.imageSource.cameraPromptAnswer = 'blocked';
    await openScene();
    await press('Take a photo');
    expect(screen.queryByText('Take a photo')).toBeNull();
    expect(screen.getByText('Choose from library')).toBeOnTheScreen();
  });

  it('offers the camera again after it is allowed in the system settings', async () => {
    services.imageSource.cameraPermission = 'blocked';
    await openScene();
    await press('Open settings');
    services.imageSource.cameraPermission = 'granted';
    act(() => services.appState.enterForeground());
    expect(await screen.findByText('Take a photo')).toBeOnTheScreen();
  });

  it('explains an empty file', async () => {
    setPickedFile(new Uint8Array());
    await analyzePhoto();
    expect(screen.getByText(/The file is empty/)).toBeOnTheScreen();
  });

  it('explains an image that the phone cannot decode', async () => {
    services.imageResizer.resizeError = new Error('unsupported RAW');
    await analyzePhoto();
    expect(screen.getByText(/can’t open the image in this file/)).toBeOnTheScreen();
  });
});

describe('during the analysis', () => {
  it('shows the running stage', async () => {
    suspendInference();
    await analyzePhoto();
    expect(screen.getByRole('progressbar', { name: 'Finding the subject' })).toBeOnTheScreen();
  });

  it('discards a result that arrives after Cancel', async () => {
    const resumeInference = suspendInference();
    await analyzePhoto();
    await press('Cancel');
    resumeInference();
    await advanceTimers();
    expect(screen.getByText('Take a photo')).toBeOnTheScreen();
  });
});

describe('the result', () => {
  it('shows the subject, its confidence and the EV', async () => {
    await analyzePhoto();
    expect(screen.getByText(/^Landscape · [5-9]\d%$/)).toBeOnTheScreen();
    expect(screen.getByText('EV 14.0')).toBeOnTheScreen();
  });

  it("reads the exposure of a camera shot from the picker's EXIF", async () => {
    const file = createJpegFile({ shutterS: undefined, aperture: undefined, iso: undefined });
    const pickerExif = { ExposureTime: 1 / 64, FNumber: 2, ISOSpeedRatings: [200] };
    services.imageSource.imagesToPick = [services.imageSource.addImage(file, { pickerExif })];
    await openScene();
    await press('Take a photo');
    expect(screen.getByText('EV 7.0')).toBeOnTheScreen();
  });

  it('recomputes the settings for another lens', async () => {
    services.sceneModels.classIndexes = [IMAGENET_GROOM_INDEX];
    setPickedFile(createJpegFile({ shutterS: 1 / 15 }));
    await analyzePhoto();
    expect(getFigures()).toContain('Aperture f/4');
    await press(/^Change camera and lens/);
    await press(/^Lens: /);
    await press(/Acme Prime/);
    expect(getFigures()).toContain('Aperture f/2');
  });

  it('lets the user correct a confident subject', async () => {
    await analyzePhoto();
    await press(/^Change subject/);
    await press('Food');
    expect(screen.getByText(/^Food in bright light/)).toBeOnTheScreen();
  });

  it('asks among the top candidates below confidence 0.5', async () => {
    services.sceneModels.classIndexes = [];
    await analyzePhoto();
    expect(screen.getByText(/What’s the subject\?/)).toBeOnTheScreen();
    await press('Wildlife');
    expect(screen.getByLabelText('Change subject: Wildlife')).toBeOnTheScreen();
  });

  it('asks for the light when the photo has no exposure', async () => {
    setPickedFile(createJpegFile({ shutterS: undefined }));
    await analyzePhoto();
    expect(screen.getByText('Cannot measure light')).toBeOnTheScreen();
    expect(screen.queryByText('Settings for')).toBeNull();
    await press('Overcast');
    expect(getFigures()).toHaveLength(3);
  });

  it('lets a chosen light replace the EV of a flash photo', async () => {
    setPickedFile(createJpegFile({ flash: true }));
    await analyzePhoto();
    await press('Choose light');
    await press('Indoor');
    expect(getFigures()).not.toContain('ISO 100');
  });

  it('shows the light and settings when the models cannot load', async () => {
    services.sceneModels.loadError = new Error('out of memory');
    await analyzePhoto();
    expect(screen.getByText('Couldn’t detect the subject')).toBeOnTheScreen();
    expect(screen.getByText('EV 14.0')).toBeOnTheScreen();
    expect(getFigures()).toHaveLength(3);
  });

  it('detects the subject on Retry once the models load', async () => {
    services.sceneModels.loadError = new Error('out of memory');
    await analyzePhoto();
    services.sceneModels.loadError = null;
    await press('Retry');
    expect(screen.getByText(/^Landscape · /)).toBeOnTheScreen();
  });

  it('lowers the exposure in one tap for clipped highlights', async () => {
    services.sceneModels.image = drawSceneImage((_x, y) => (y < 0.1 ? 255 : 128));
    await analyzePhoto();
    const initialFigures = getFigures();
    await press(/highlights/i, 'button');
    expect(getFigures()).not.toEqual(initialFigures);
  });

  it('forgets a correction when another photo is analysed', async () => {
    await analyzePhoto();
    await press(/^Change subject/);
    await press('Food');
    await press('Analyse another scene');
    await press('Choose from library');
    await advanceTimers();
    expect(screen.getByText(/^Landscape · /)).toBeOnTheScreen();
  });

  it('removes the resized copy when the screen closes', async () => {
    const removeTemporaryFile = jest.spyOn(services.documents, 'removeTemporaryFile');
    await analyzePhoto();
    await press('Close');
    expect(removeTemporaryFile).toHaveBeenCalledTimes(1);
  });

  it('opens the assistant with the same settings', async () => {
    const { getPathname } = await analyzePhoto();
    const summary = getFigures()
      .map((label) => label.replace(/^(Shutter|Aperture) /, ''))
      .join(' · ');
    await press('Open in assistant');
    expect(getPathname()).toBe('/assistant');
    expect(screen.getByText(summary)).toBeOnTheScreen();
  });
});

describe('Add to gallery', () => {
  const loadPhotos = () => loadRecords(services, 'photos');

  async function chooseFood() {
    await press(/^Change subject/);
    await press('Food');
  }

  it('stores nothing before it is pressed', async () => {
    await analyzePhoto();
    expect(await loadPhotos()).toEqual([]);
  });

  it('stores the photo with its subject, confidence and narrative', async () => {
    await analyzePhoto();
    await press('Add to gallery');
    const [photo] = await loadPhotos();
    expect(photo).toMatchObject({
      uri: expect.any(String),
      sceneLabel: 'landscape',
      narrative: expect.stringMatching(/^A landscape in bright light/),
    });
    expect(photo?.sceneConfidence).toBeGreaterThanOrEqual(0.5);
  });

  it('shows the subject and the narrative on the photo screen', async () => {
    const { getPathname } = await analyzePhoto();
    await press('Add to gallery');
    await press('View in gallery');
    expect(getPathname()).toMatch(/^\/photos\//);
    expect(screen.getByText(/^Landscape · \d+%$/)).toBeOnTheScreen();
    expect(screen.getByText(/^A landscape in bright light/)).toBeOnTheScreen();
  });

  it('stores no subject while it is undecided', async () => {
    services.sceneModels.classIndexes = [];
    await analyzePhoto();
    await press('Add to gallery');
    expect(await loadPhotos()).toMatchObject([{ sceneLabel: undefined, sceneConfidence: undefined }]);
  });

  it('updates the same record after a correction, without a confidence', async () => {
    await analyzePhoto();
    await press('Add to gallery');
    await chooseFood();
    await press('Update gallery');
    expect(await loadPhotos()).toMatchObject([{ sceneLabel: 'food', sceneConfidence: undefined }]);
  });

  it('reports an image that could not be stored', async () => {
    services.mediaStore.shouldFailPuts = true;
    await analyzePhoto();
    await press('Add to gallery');
    expect(screen.getByText(/^The image wasn’t saved/)).toBeOnTheScreen();
  });

  it('completes the record when a retry stores the image', async () => {
    services.mediaStore.shouldFailPuts = true;
    await analyzePhoto();
    await press('Add to gallery');
    services.mediaStore.shouldFailPuts = false;
    await press('Add to gallery');
    expect(await loadPhotos()).toMatchObject([{ uri: expect.any(String), sceneLabel: 'landscape' }]);
  });
});
