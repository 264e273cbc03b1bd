import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeGear } from '@/domain/exposure/describeInputs';
import { formatCompensation, formatWhiteBalance } from '@/domain/exposure/formatExposure';
import type { Advice } from '@/domain/exposure/types';
import { useAssistantGear } from '@/hooks/assistant/useAssistantGear';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';

import { GearPicker } from '../assistant/GearPicker';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ExposureFigures } from '../ui/ExposureFigures';

function describeOtherSettings({ settings, focalMm }: Advice): string {
  return t('scene.settings.details', {
    metering: t(`exposure.metering.${settings.metering}`),
    afMode: t(`exposure.afMode.${settings.afMode}`),
    focalMm,
    whiteBalance: formatWhiteBalance(settings.whiteBalanceK),
    compensation: formatCompensation(settings.expComp),
  });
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
