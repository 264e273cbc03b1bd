import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP, SCREEN_MARGIN } from '@/constants/layout';
import { openSessionEditor } from '@/hooks/journal/sessionRoutes';
import { openSheetEditor } from '@/hooks/sheets/useSheetActions';
import { t } from '@/i18n';

import { GalleryGrid } from '../gallery/GalleryGrid';
import { SheetList } from '../sheets/SheetList';
import { IconButton } from '../ui/IconButton';
import { TabScreen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SessionList } from './SessionList';

const SECTIONS = ['sessions', 'sheets', 'gallery'] as const;

const ADD_ACTIONS = {
  sessions: () => openSessionEditor(),
  sheets: () => openSheetEditor(),
  gallery: () => router.navigate('/import'),
};

/** A missing or unknown `sectionParam` shows the sessions. */
export function JournalScreen({ sectionParam }: { sectionParam: string | undefined }) {
  const section = SECTIONS.find((name) => name === sectionParam) ?? 'sessions';
  return (
    <TabScreen
      title={t('journal.title')}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon="stats-chart-outline"
            label={t('statistics.title')}
            onPress={() => router.navigate('/statistics')}
          />
          <IconButton
            icon="add"
            variant="primary"
            label={t(`journal.add.${section}`)}
            onPress={ADD_ACTIONS[section]}
          />
        </>
      }
    >
      <View style={styles.sections}>
        <SegmentedControl
          accessibilityLabel={t('journal.section.label')}
          choices={SECTIONS.map((value) => ({ value, label: t(`journal.section.${value}`) }))}
          value={section}
          onChange={(value) => router.setParams({ section: value })}
        />
      </View>
      {section === 'sessions' && <SessionList screenType="tab" />}
      {section === 'sheets' && <SheetList />}
      {section === 'gallery' && <GalleryGrid />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ sections: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: CARD_GAP } });
