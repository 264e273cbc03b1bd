import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { loadCatalog } from '../bundledData';

it('reads the catalogue once', async () => {
  const services = createFakeServices();
  expect(await loadCatalog(services)).toBe(await loadCatalog(services));
});
