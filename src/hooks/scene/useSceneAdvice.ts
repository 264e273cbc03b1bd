import { useState } from 'react';

import { computeAdvice } from '@/domain/exposure/computeAdvice';
import type { SceneAnalysis } from '@/domain/scene/analyzeScene';
import { createSceneInputs, LABEL_INPUTS, type LightChoice } from '@/domain/scene/createSceneInputs';
import { MIN_CONFIDENCE } from '@/domain/scene/rankLabels';
import type { SceneLabel } from '@/domain/scene/sceneLabels';
import type { AssistantInputs } from '@/types/assistant';

import { useAssistantGear } from '../assistant/useAssistantGear';
import { useOpenAssistant } from '../assistant/useOpenAssistant';
import { usePreference } from '../usePreferences';

const LABEL_WITHOUT_MODELS: SceneLabel = 'landscape';

/** Combines `analysis` with the user's corrections and gear. `advice` is null until the light is known. */
export function useSceneAdvice(analysis: SceneAnalysis) {
  const openAssistant = useOpenAssistant();
  const { body, lens, support, ownedNdStops } = useAssistantGear();
  const distanceUnit = usePreference('distanceUnit');
  const [chosenLabel, setChosenLabel] = useState<SceneLabel | null>(null);
  const [chosenLight, setChosenLight] = useState<LightChoice | null>(null);

  const [topCandidate] = analysis.candidates;
  const detectedLabel = topCandidate && topCandidate.confidence >= MIN_CONFIDENCE ? topCandidate.label : null;
  const decidedLabel = chosenLabel ?? detectedLabel;
  const label = decidedLabel ?? topCandidate?.label ?? LABEL_WITHOUT_MODELS;

  // A remedy answers a warning about one subject, light and gear; it lapses when one of them changes.
  const remedyKey = JSON.stringify([label, chosenLight, body?.id, lens?.id]);
  const [remedies, setRemedies] = useState<{ key: string; changes: Partial<AssistantInputs> } | null>(null);
  const remedyChanges = remedies?.key === remedyKey ? remedies.changes : null;

  const sceneInputs = createSceneInputs(analysis, label, chosenLight);
  const inputs = sceneInputs && {
    ...sceneInputs,
    support: LABEL_INPUTS[label].support ?? support,
    ...remedyChanges,
  };

  return {
    /** Null until the subject is detected with enough confidence or chosen. */
    decidedLabel,
    /** The subject that `advice` is for. */
    label,
    /** Undefined unless `decidedLabel` was detected. */
    confidence: detectedLabel && !chosenLabel ? topCandidate?.confidence : undefined,
    chosenLight,
    inputs,
    advice: inputs && computeAdvice({ ...inputs, body, lens, ownedNdStops, distanceUnit }),
    hasRemedies: remedyChanges !== null,
    chooseLabel: setChosenLabel,
    chooseLight: setChosenLight,
    applyRemedy: (changes: Partial<AssistantInputs>) =>
      setRemedies({ key: remedyKey, changes: { ...remedyChanges, ...changes } }),
    resetRemedies: () => setRemedies(null),
    openInAssistant: () => openAssistant(inputs ?? LABEL_INPUTS[label], 'form'),
  };
}

export type SceneAdvice = ReturnType<typeof useSceneAdvice>;
