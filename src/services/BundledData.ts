import type { CityTable } from '@/domain/locations/cityIndex';
import type { BundledCatalogEntry } from '@/types/catalog';

/** The large JSON files of `src/data`. Each call reads its file again. */
export interface BundledData {
  readCatalog(): Promise<BundledCatalogEntry[]>;
  readCityTable(): Promise<CityTable>;
}
