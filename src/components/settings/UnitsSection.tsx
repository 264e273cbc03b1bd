import { StyleSheet, View } from 'react-native';

import { useCurrencyChoice } from '@/hooks/useCurrencyChoice';
import { usePreference, useUpdatePreferences } from '@/hooks/usePreferences';
import { t } from '@/i18n';
import type { Choice } from '@/store/dialogStore';
import { spacing } from '@/theme/metrics';
import type { Preferences } from '@/types/preferences';

import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';
import { SegmentedControl } from '../ui/SegmentedControl';

interface PreferenceRowProps<Name extends keyof Preferences> {
  name: Name;
  title: string;
  choices: readonly Choice<Preferences[Name]>[];
}

function PreferenceRow<Name extends keyof Preferences>({ name, title, choices }: PreferenceRowProps<Name>) {
  const value = usePreference(name);
  const updatePreferences = useUpdatePreferences();
  return (
    <View style={styles.row}>
      <AppText variant="bodyStrong" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.control}>
        <SegmentedControl
          accessibilityLabel={title}
          choices={choices}
          value={value}
          onChange={(nextValue) => updatePreferences({ [name]: nextValue })}
        />
      </View>
    </View>
  );
}

export function UnitsSection() {
  const currency = usePreference('currency');
  const updatePreferences = useUpdatePreferences();
  const chooseCurrency = useCurrencyChoice();

  async function changeCurrency() {
    const nextCurrency = await chooseCurrency(currency);
    if (nextCurrency) await updatePreferences({ currency: nextCurrency });
  }

  return (
    <>
      <SectionLabel>{t('settings.units.heading')}</SectionLabel>
      <ListGroup>
        <PreferenceRow
          name="temperatureUnit"
          title={t('settings.units.temperature')}
          choices={[
            { value: 'celsius', label: t('settings.units.celsius') },
            { value: 'fahrenheit', label: t('settings.units.fahrenheit') },
          ]}
        />
        <PreferenceRow
          name="distanceUnit"
          title={t('settings.units.distance')}
          choices={[
            { value: 'metric', label: t('settings.units.metric') },
            { value: 'imperial', label: t('settings.units.imperial') },
          ]}
        />
        <PreferenceRow
          name="uses24HourClock"
          title={t('settings.units.clock')}
          choices={[
            { value: true, label: t('settings.units.hours24') },
            { value: false, label: t('settings.units.hours12') },
          ]}
        />
        <ListRow title={t('settings.units.currency')} value={currency} onPress={changeCurrency} />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  control: { width: 132 },
});
