import { createBodyFixture, createLensFixture } from '../../../../test/fixtures/records';
import { createGearFormSchema, createGearFormValues, type GearFormValues } from '../gearForm';

function parseLensForm(changes: Partial<GearFormValues>) {
  return createGearFormSchema('.').safeParse({
    ...createGearFormValues(createLensFixture(), '.'),
    ...changes,
  });
}

it.each([
  ['focalMaxMm', { focalMinMm: '70', focalMaxMm: '24' }],
  ['maxAperture', { maxAperture: '0' }],
  ['maxApertureTele', { maxAperture: '4', maxApertureTele: '2.8' }],
  ['purchasePrice', { purchasePrice: '-1' }],
  ['model', { model: '  ' }],
  ['focalMinMm', { kind: 'body', isFixedLens: true, focalMinMm: '' }],
] as const)('reports an error at %s', (fieldName, changes) => {
  expect(parseLensForm(changes).error?.issues.map(({ path }) => path)).toEqual([[fieldName]]);
});

it('stores a lens with one focal length as a prime', () => {
  expect(parseLensForm({ focalMinMm: '35', focalMaxMm: '' }).data).toMatchObject({
    focalMinMm: 35,
    focalMaxMm: 35,
  });
});

it('neither validates nor stores a field that the kind hides', () => {
  const { data } = parseLensForm({ kind: 'accessory', maxAperture: 'wide' });
  expect(data).toMatchObject({
    kind: 'accessory',
    maxAperture: undefined,
    focalMinMm: undefined,
    mount: undefined,
  });
});

it('returns an unedited item unchanged in a decimal-comma locale', () => {
  const item = createBodyFixture({ cropFactor: 1.534, minShutterS: 1 / 8000, purchasePrice: 1299.5 });
  expect(item).toMatchObject(
    JSON.parse(JSON.stringify(createGearFormSchema(',').parse(createGearFormValues(item, ',')))),
  );
});
