import {
  createBodyFixture,
  createGearFixture,
  createLensFixture,
  createMaintenanceFixture,
} from '../../test/fixtures/records';

/** Returns 2 bodies, 3 lenses and 3 accessories, which is within the free limits. */
export function createSampleGear() {
  const gear = [
    createBodyFixture({
      id: 'x-t5',
      stabilised: true,
      serial: '2CA04417',
      purchaseDate: '2025-03-14',
      purchasePrice: 1999,
      currentValue: 1450,
      seller: 'Harbour Cameras',
      condition: 'excellent',
      notes: 'Second card slot takes the JPEG backup.',
    }),
    createBodyFixture({
      id: 'z-6ii',
      brand: 'Nikon',
      model: 'Z 6II',
      sensorFormat: 'FF',
      cropFactor: 1,
      megapixels: 24.5,
      mount: 'Nikon Z',
      stabilised: true,
      serial: '6031882',
      purchaseDate: '2023-10-02',
      purchasePrice: 2099,
      currentValue: 1280,
    }),
    createLensFixture({
      id: 'z-24-70',
      brand: 'Nikon',
      model: 'Z 24-70mm f/2.8 S',
      sensorFormat: 'FF',
      focalMinMm: 24,
      focalMaxMm: 70,
      maxAperture: 2.8,
      mount: 'Nikon Z',
      serial: '20074410',
      purchasePrice: 2299,
      currentValue: 1750,
    }),
    createLensFixture({ id: 'xf-56', sensorFormat: 'APS-C', purchasePrice: 899, currentValue: 540 }),
    createLensFixture({
      id: 'xf-100-400',
      model: 'XF 100-400mm f/4.5-5.6 R LM OIS WR',
      sensorFormat: 'APS-C',
      focalMinMm: 100,
      focalMaxMm: 400,
      maxAperture: 4.5,
      maxApertureTele: 5.6,
      stabilised: true,
      serial: '65A11937',
      purchasePrice: 1799,
      currentValue: 1190,
    }),
    createGearFixture({ id: 'tripod', purchasePrice: 649, currentValue: 480 }),
    createGearFixture({
      id: 'nd-filter',
      brand: 'NiSi',
      model: 'ND1000 82mm',
      ndStops: 10,
      purchasePrice: 119.9,
    }),
    createGearFixture({ id: 'flash', brand: 'Godox', model: 'V1', purchasePrice: 259, currentValue: 170 }),
  ];
  const maintenance = [
    createMaintenanceFixture({ id: 'sensor-clean', gearId: 'x-t5', cost: 45, note: 'Sensor cleaned' }),
    createMaintenanceFixture({
      id: 'firmware',
      gearId: 'x-t5',
      date: '2027-01-22',
      type: 'firmware',
      note: 'Version 4.10',
    }),
  ];
  return { gear, maintenance };
}
