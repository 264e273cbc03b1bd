import { printToFileAsync } from 'expo-print';

import { createDevicePrinter } from '../createDevicePrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

beforeEach(() => {
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///cache/Print/a.pdf', numberOfPages: 1 });
});

it('resolves to the URI of the PDF', async () => {
  await expect(createDevicePrinter().printToPdf('<p></p>', 'a4')).resolves.toBe('file:///cache/Print/a.pdf');
});

it('passes the A4 size and the margins that iOS needs', async () => {
  await createDevicePrinter().printToPdf('<p></p>', 'a4');
  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      width: 595,
      height: 842,
      margins: { top: 42, right: 42, bottom: 42, left: 42 },
    }),
  );
});

it('rejects when rendering fails', async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error('Error occurred while printing to PDF'));
  await expect(createDevicePrinter().printToPdf('<p></p>', 'letter')).rejects.toThrow('printing to PDF');
});
