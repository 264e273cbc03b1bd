import { describeGear, describeShot } from '@/domain/exposure/describeInputs';
import { formatSettingsText } from '@/domain/sheets/describeSettings';
import { useBestSheet } from '@/hooks/assistant/useAdviceHistory';
import { useAdviceSheet } from '@/hooks/assistant/useAdviceSheet';
import { useAssistant } from '@/hooks/assistant/useAssistant';
import { openAssistantForm } from '@/hooks/assistant/useOpenAssistant';
import { openSheet, useShareText } from '@/hooks/sheets/useSheetActions';
import { t, translateMessage } from '@/i18n';

import { AttachButton } from '../sheets/AttachButton';
import { SheetRow } from '../sheets/SheetRow';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { StackScreen } from '../ui/Screen';
import { SectionLabel } from '../ui/SectionLabel';
import { StarRating } from '../ui/StarRating';
import { AdviceBasis } from './AdviceBasis';
import { AdviceWarnings } from './AdviceWarnings';
import { BetterGearBanner } from './BetterGearBanner';
import { ExposureCard } from './ExposureCard';
import { MoonNote } from './MoonNote';
import { NightThemeBanner } from './NightThemeBanner';
import { ReasonList } from './ReasonList';
import { StyleNudge } from './StyleNudge';
import { TipList } from './TipList';

export function AdviceScreen() {
  const assistant = useAssistant();
  const { inputs, advice, gear, liveSky } = assistant;
  const { savedSheetId, saveSheet, isSaving } = useAdviceSheet(inputs, advice.settings);
  const bestSheet = useBestSheet(inputs.subject, advice.sceneEv100);
  const shareText = useShareText();
  const title = describeShot(inputs);
  const genericGearTip = advice.tips.find(({ type }) => type === 'genericGear');

  function shareAdvice() {
    const headerLines = [title, describeGear(gear.body, gear.lens, advice.focalMm)];
    const notes = advice.warnings.map(
      (warning) => `${translateMessage(warning.title)}. ${translateMessage(warning.message)}`,
    );
    void shareText(formatSettingsText(headerLines, { ...advice.settings, ndStops: inputs.ndStops }, notes));
  }

  function openGearStep() {
    assistant.selectStep('gear');
    openAssistantForm();
  }

  return (
    <StackScreen
      title={title}
      actions={<IconButton icon="share-outline" label={t('common.share')} onPress={shareAdvice} />}
      footer={
        <ButtonRow>
          <AttachButton onPress={() => saveSheet('attach')} />
          {savedSheetId ? (
            <Button
              label={t('assistant.result.viewSheet')}
              icon="checkmark"
              variant="tinted"
              onPress={() => openSheet(savedSheetId)}
            />
          ) : (
            <Button
              label={t('assistant.result.save')}
              isLoading={isSaving}
              onPress={() => saveSheet('confirm')}
            />
          )}
        </ButtonRow>
      }
    >
      <ExposureCard assistant={assistant} />
      <AdviceWarnings warnings={advice.warnings} onApplyRemedy={assistant.refineDraft} />
      <BetterGearBanner assistant={assistant} />
      {advice.rule === 'nightSky' && liveSky.location && (
        <MoonNote location={liveSky.location} now={liveSky.now} />
      )}
      {genericGearTip && (
        <Banner
          icon="camera-outline"
          message={translateMessage(genericGearTip.message)}
          action={{ label: t('assistant.result.addGear'), variant: 'plain', onPress: openGearStep }}
        />
      )}
      <StyleNudge assistant={assistant} />
      <ReasonList advice={advice} />
      {advice.rule === 'nightSky' && <NightThemeBanner />}
      <TipList tips={advice.tips.filter((tip) => tip !== genericGearTip)} />
      {bestSheet && (
        <>
          <SectionLabel>{t('assistant.result.bestSheet')}</SectionLabel>
          <ListGroup>
            <SheetRow sheet={bestSheet.sheet}>
              <StarRating rating={bestSheet.rating} />
            </SheetRow>
          </ListGroup>
        </>
      )}
      <AdviceBasis assistant={assistant} />
    </StackScreen>
  );
}
