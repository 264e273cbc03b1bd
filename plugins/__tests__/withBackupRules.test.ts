import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { XMLParser } from 'fast-xml-parser';

import withBackupRules from '../withBackupRules';

type Mod = (config: object) => Promise<{ modResults: unknown }>;

const BASE_CONFIG = { name: 'Fieldstop', slug: 'fieldstop' };

/** Runs the mod that `plugin` registers for one native file, as `expo prebuild` does. */
async function runMod(
  plugin: typeof withBackupRules,
  modPath: string,
  modResults: unknown,
  platformProjectRoot = '',
) {
  const [platform = '', modName = ''] = modPath.split('.');
  const config: object = plugin({ ...BASE_CONFIG });
  const { mods } = config as { mods: Record<string, Record<string, Mod>> };
  const result = await mods[platform]?.[modName]?.({
    ...config,
    modResults,
    modRequest: { platformProjectRoot },
  });
  return result?.modResults;
}

async function generateRuleFile(relativePath: string): Promise<unknown> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'backup-rules-'));
  try {
    await runMod(withBackupRules, 'android.dangerous', {}, outputDirectory);
    const xml = await readFile(path.join(outputDirectory, 'app/src/main/res', relativePath), 'utf8');
    return new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', ignoreDeclaration: true }).parse(
      xml,
    );
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

describe('withBackupRules', () => {
  const records = { domain: 'database', path: '.' };
  const images = { domain: 'file', path: 'media' };

  it('sends images by device transfer but not to the cloud on Android 12', async () => {
    expect(await generateRuleFile('xml/data_extraction_rules.xml')).toEqual({
      'data-extraction-rules': {
        'cloud-backup': { include: records },
        'device-transfer': { include: [records, images] },
      },
    });
  });

  it('limits images to device transfer on Android 9 to 11', async () => {
    expect(await generateRuleFile('xml-v28/backup_rules.xml')).toEqual({
      'full-backup-content': { include: [records, { ...images, requireFlags: 'deviceToDeviceTransfer' }] },
    });
  });

  it('names the rule files in the manifest', async () => {
    const application = { $: { 'android:name': '.MainApplication' } };
    await runMod(withBackupRules, 'android.manifest', { manifest: { application: [application] } });
    expect(application.$).toMatchObject({
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('includes AsyncStorage in the iOS backup', async () => {
    expect(await runMod(withBackupRules, 'ios.infoPlist', {})).toEqual({
      RCTAsyncStorageExcludeFromBackup: false,
    });
  });
});
