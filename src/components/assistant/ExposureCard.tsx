import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { setOverride } from '@/domain/exposure/assistantDraft';
import type { ExposureSetting } from '@/domain/exposure/types';
import { describeSettings } from '@/domain/sheets/describeSettings';
import type { Assistant } from '@/hooks/assistant/useAssistant';
import { t } from '@/i18n';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ExposureFigures, type FigureName } from '../ui/ExposureFigures';
import { Touchable } from '../ui/Touchable';
import { ExposureMeter } from './ExposureMeter';
import { ValueSlider } from './ValueSlider';

const SETTINGS_BY_FIGURE = { shutter: 'shutterS', aperture: 'aperture', iso: 'iso' } as const;

/** The three large figures and the meter. Selecting a figure opens a slider that fixes its value. */
export function ExposureCard({ assistant: { inputs, advice, refineDraft } }: { assistant: Assistant }) {
  const styles = useStyles();
  const [selectedSetting, setSelectedSetting] = useState<ExposureSetting>();
  const { overrides } = inputs;
  const texts = describeSettings(advice.settings);

  function renderFigure(name: FigureName, figure: ReactNode) {
    const setting = SETTINGS_BY_FIGURE[name];
    const isSelected = setting === selectedSetting;
    return (
      <Touchable
        aria-label={t('assistant.result.adjust', {
          setting: t(`exposure.setting.${setting}`),
          value: texts[setting],
        })}
        aria-expanded={isSelected}
        onPress={() => setSelectedSetting(isSelected ? undefined : setting)}
        style={[styles.figure, isSelected && styles.selectedFigure]}
      >
        {figure}
        <View style={[styles.marker, overrides?.[setting] !== undefined && styles.fixedMarker]} />
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <ExposureFigures settings={advice.settings} renderFigure={renderFigure} />
      <ExposureMeter errorEv={advice.exposureErrorEv} />
      <View style={styles.controls}>
        {selectedSetting && (
          <ValueSlider
            endLabels={[
              t(`assistant.result.lower.${selectedSetting}`),
              t(`assistant.result.higher.${selectedSetting}`),
            ]}
            label={t(`exposure.setting.${selectedSetting}`)}
            values={advice.scales[selectedSetting]}
            value={advice.settings[selectedSetting]}
            valueText={texts[selectedSetting]}
            onChange={(value) => refineDraft({ overrides: setOverride(overrides, selectedSetting, value) })}
          />
        )}
        {overrides && (
          <Button
            label={t('exposure.remedy.automatic')}
            icon="refresh"
            size="small"
            variant="plain"
            onPress={() => refineDraft({ overrides: undefined })}
          />
        )}
        {!overrides && !selectedSetting && (
          <AppText variant="secondary" align="center">
            {t('assistant.result.adjustHint')}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, padding: spacing.sm, paddingBottom: spacing.md },
  figure: { paddingTop: spacing.sm, paddingBottom: spacing.xs, borderRadius: radius.md },
  selectedFigure: { backgroundColor: colors.accentSurface },
  marker: { alignSelf: 'center', width: 24, height: 3, borderRadius: radius.pill },
  fixedMarker: { backgroundColor: colors.accent },
  controls: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
}));
