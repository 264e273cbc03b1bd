import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeGear } from '@/domain/exposure/describeInputs';
import { formatCompensation, formatWhiteBalance } from '@/domain/exposure/formatExposure';
import type { Advice } from '@/domain/exposure/types';
import { useAssistantGear } from '@/hooks/useAssistantGear';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';

import { GearPicker } from '../assistant/GearPicker';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ExposureFigures } from '../ui/ExposureFigures';

/** Non-breaking spaces keep each setting on one line. */
function describeOtherSettings({ settings, focalMm }: Advice): string {
  const descriptions = [
    t('scene.settings.focalLength', { focalMm }),
    t('scene.settings.metering', { mode: t(`exposure.metering.${settings.metering}`) }),
    t('scene.settings.afMode', { mode: t(`exposure.afMode.${settings.afMode}`) }),
    formatWhiteBalance(settings.whiteBalanceK),
    formatCompensation(settings.expComp),
  ];
  return descriptions.map((description) => description.replaceAll(' ', '\u00a0')).join('\u00a0· ');
}

/** `note` says what the settings assume. */
export function SceneSettingsCard({ advice, note }: { advice: Advice; note?: string }) {
  const { body, lens } = useAssistantGear();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const gear = describeGear(body, lens);
  return (
    <>
      <Card>
        <View style={styles.header}>
          <AppText color="textSecondary" role="heading">
            {t('scene.settings.title')}
          </AppText>
          <Chip
            label={gear}
            accessibilityLabel={t('scene.settings.changeGear', { gear })}
            trailingIcon={isPickerOpen ? 'chevron-up' : 'chevron-down'}
            onPress={() => setIsPickerOpen(!isPickerOpen)}
          />
        </View>
        <ExposureFigures settings={advice.settings} />
        <AppText variant="secondary" align="center">
          {describeOtherSettings(advice)}
        </AppText>
        {!!note && (
          <AppText variant="secondaryStrong" color="accentText" align="center">
            {note}
          </AppText>
        )}
      </Card>
      {isPickerOpen && <GearPicker />}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
