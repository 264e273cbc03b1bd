import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP } from '@/constants/layout';
import { formatGearName } from '@/domain/gear/gearNames';
import { FRAMINGS, rankLenses, type Framing, type RankedLens } from '@/domain/gear/rankLenses';
import { useAssistantGear } from '@/hooks/assistant/useAssistantGear';
import { openGearCatalog, openGearEditor } from '@/hooks/gear/useGearActions';
import { useOpenAssistant } from '@/hooks/assistant/useOpenAssistant';
import { t, translateMessage } from '@/i18n';
import { spacing } from '@/theme/metrics';
import { SUBJECTS, type Subject } from '@/types/assistant';

import { SUBJECT_ICONS } from '../assistant/subjectIcons';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ChipScroller } from '../ui/ChipScroller';
import { EmptyState } from '../ui/EmptyState';
import { ListGroupItem } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { StackScreen, useListProps } from '../ui/Screen';
import { SectionLabel } from '../ui/SectionLabel';
import { SegmentedControl } from '../ui/SegmentedControl';
import { GearThumbnail } from './GearThumbnail';

export function LensFinderScreen() {
  const listProps = useListProps('stack');
  const openAssistant = useOpenAssistant();
  const { bodies, lenses, body: assistantBody } = useAssistantGear();
  const [subject, setSubject] = useState<Subject>('portrait');
  const [framing, setFraming] = useState<Framing>('medium');
  const [bodyId, setBodyId] = useState<string>();
  const body = bodies.find(({ id }) => id === bodyId) ?? assistantBody;
  const { equivalentMm, targetMm, ranking } = rankLenses(lenses, { subject, framing, body });

  function openLens({ lens, focalMm }: RankedLens) {
    if (focalMm === undefined) return openGearEditor(lens.id);
    openAssistant(
      { subject, focalMm, bodyId: body?.id, lensId: lens === body ? undefined : lens.id },
      'result',
    );
  }

  const header = (
    <View style={styles.header}>
      <ChipScroller>
        {SUBJECTS.map((value) => (
          <Chip
            key={value}
            role="radio"
            icon={SUBJECT_ICONS[value]}
            label={t(`exposure.subject.${value}`)}
            isSelected={value === subject}
            onPress={() => setSubject(value)}
          />
        ))}
      </ChipScroller>
      {bodies.length > 1 && (
        <ChipScroller>
          {bodies.map(({ id, model }) => (
            <Chip
              key={id}
              role="radio"
              icon="camera-outline"
              label={model}
              isSelected={id === body?.id}
              onPress={() => setBodyId(id)}
            />
          ))}
        </ChipScroller>
      )}
      <SegmentedControl
        accessibilityLabel={t('gear.finder.framing')}
        choices={FRAMINGS.map((value) => ({ value, label: t(`gear.finder.framingChoice.${value}`) }))}
        value={framing}
        onChange={setFraming}
      />
      <Card label={t('gear.finder.target')}>
        <AppText variant="figure">{t('gear.millimetres', { value: targetMm })}</AppText>
        <AppText variant="secondary">
          {body && equivalentMm !== targetMm
            ? t('gear.finder.equivalent', { body: body.model, equivalentMm })
            : t('gear.finder.fullFrame')}
        </AppText>
      </Card>
      {ranking[0]?.fits === false && (
        <Banner
          tone="warning"
          title={t('gear.finder.noFitTitle')}
          message={t('gear.finder.noFitMessage', { focalMm: targetMm })}
        />
      )}
      {ranking.length > 0 && <SectionLabel>{t('gear.finder.ranking')}</SectionLabel>}
    </View>
  );

  return (
    <StackScreen title={t('gear.finder.title')} isScrollable={false}>
      <FlashList
        {...listProps}
        data={ranking}
        keyExtractor={({ lens }) => lens.id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon="aperture-outline"
            title={t('gear.finder.noLensesTitle')}
            message={t('gear.finder.noLensesMessage')}
          >
            <Button label={t('gear.empty.lens.action')} onPress={() => openGearCatalog('lens')} />
          </EmptyState>
        }
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === ranking.length - 1}>
            <ListRow
              leading={<GearThumbnail item={item.lens} />}
              title={formatGearName(item.lens)}
              subtitle={`${item.reasons.map(translateMessage).join('. ')}.`}
              onPress={() => openLens(item)}
            >
              {index === 0 && item.fits && (
                <View style={styles.badge}>
                  <Badge icon="checkmark" label={t('gear.finder.best')} />
                </View>
              )}
            </ListRow>
          </ListGroupItem>
        )}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
  badge: { flexDirection: 'row', marginTop: spacing.xs },
});
