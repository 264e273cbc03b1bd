import { StyleSheet, View } from 'react-native';

import type { Advice } from '@/domain/exposure/types';
import { describeSettings } from '@/domain/sheets/describeSettings';
import { t, translateMessage } from '@/i18n';
import { spacing } from '@/theme/metrics';
import { SETTING_NAMES } from '@/types/sheet';

import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';

/** The seven settings, each with its reason. */
export function ReasonList({ advice }: { advice: Advice }) {
  const texts = describeSettings(advice.settings);
  return (
    <ListGroup>
      {SETTING_NAMES.map((name) => {
        const label = t(`exposure.setting.${name}`);
        const reason = translateMessage(advice.reasons[name]);
        return (
          <View key={name} accessible aria-label={`${label}: ${texts[name]}. ${reason}`} style={styles.row}>
            <View style={styles.heading}>
              <AppText variant="bodyStrong">{label}</AppText>
              <AppText variant="bodyStrong" color="accentText">
                {texts[name]}
              </AppText>
            </View>
            <AppText variant="secondary">{reason}</AppText>
          </View>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});
