import { createSheetFixture } from '../../../../test/fixtures/records';
import { THIRD_STOP_SCALES } from '../../exposure/scales';
import { formatSettingsText } from '../describeSettings';
import { createSheetFormSchema, createSheetFormValues, type SheetFormValues } from '../sheetForm';

function parseForm(values: Partial<SheetFormValues>) {
  return createSheetFormSchema(',').safeParse({
    ...createSheetFormValues(createSheetFixture(), ','),
    ...values,
  });
}

test.each<[Partial<SheetFormValues>, object]>([
  [{ shutterS: '30"' }, { shutterS: 30 }],
  [{ aperture: 'f/2,8' }, { aperture: 2.8 }],
  [{ expComp: '-0,7' }, { expComp: -2 / 3 }],
  [{ iso: ' ' }, { iso: null }],
])('reads %j as %j', (values, expectedFields) => {
  expect(parseForm(values).data).toMatchObject(expectedFields);
});

test.each<[Partial<SheetFormValues>, string]>([
  [{ name: '  ' }, 'Give the sheet a name.'],
  [{ aperture: '0' }, 'Enter 0.5 or more.'],
  [{ shutterS: 'fast' }, 'Enter a number, such as 1/250.'],
  [{ iso: '100,5' }, 'Enter a whole number.'],
])('rejects %j', (values, expectedMessage) => {
  expect(parseForm(values).error?.issues.map(({ message }) => message)).toEqual([expectedMessage]);
});

test('reads back every shutter speed that it displays', () => {
  const readValues = THIRD_STOP_SCALES.shutterS.map(
    (shutterS) => parseForm(createSheetFormValues(createSheetFixture({ shutterS }), ',')).data?.shutterS,
  );
  expect(readValues).toEqual(THIRD_STOP_SCALES.shutterS);
});

test('shared text omits the settings that a sheet lacks', () => {
  const sheet = createSheetFixture({ metering: null, afMode: null, whiteBalanceK: null, expComp: null });
  expect(formatSettingsText(['Harbour'], sheet)).toBe('Harbour\n\nShutter: 1/250 s\nAperture: f/8\nISO: 100');
});
