import type { FaceDetection } from './detectFace';
import type { SceneStructure } from './measureStructure';
import { SCENE_LABELS, type LabelWeights, type SceneLabel } from './sceneLabels';

/** Below this confidence, the user chooses the subject. */
export const MIN_CONFIDENCE = 0.5;

export interface CaptureData {
  ev100: number | null;
  focal35Mm: number | null;
}

export interface SceneSignals extends CaptureData {
  /** From `scoreClasses`. */
  classShares: LabelWeights;
  /** From `scoreIndicators`. */
  indicatorScores: LabelWeights;
  face: FaceDetection;
  structure: SceneStructure;
}

export interface SceneCandidate {
  label: SceneLabel;
  confidence: number;
}

/** Log-odds per unit of log share. */
const CLASSIFIER_WEIGHT = 5;
/** Log-odds per unit of indicator score. */
const INDICATOR_WEIGHT = 1.5;
/** The top share in a photo where the classifier recognises nothing. */
const NEUTRAL_SHARE = 0.2;
/** Log-odds of "none of the labels", which lowers every confidence when no evidence is strong. */
const UNKNOWN_LOG_ODDS = 0;
/** Understates the confidence on purpose: asking for the subject costs one tap, and a wrong subject misleads. */
const CONFIDENCE_TEMPERATURE = 2;

/** Log-odds before any evidence. They offset how well ImageNet's classes cover each label. */
const LABEL_PRIORS: Record<SceneLabel, number> = {
  portrait: -0.5,
  wildlife: 1.5,
  pet: 0.75,
  sport: 0.5,
  vehicle: 1.25,
  landscape: -0.5,
  architecture: 0.25,
  macro: 1.5,
  food: 1,
  nightSky: -3.75,
  moon: -4.25,
};

/** 0 at `zeroAt`, 1 at `oneAt`, linear between and constant outside. */
function computeRamp(value: number, zeroAt: number, oneAt: number): number {
  return Math.min(1, Math.max(0, (value - zeroAt) / (oneAt - zeroAt)));
}

function weighClasses({ classShares }: SceneSignals): LabelWeights {
  const toLogOdds = (share = 0) => CLASSIFIER_WEIGHT * Math.log(share / NEUTRAL_SHARE);
  return {
    ...Object.fromEntries(SCENE_LABELS.map((label) => [label, toLogOdds(classShares[label])])),
    // ImageNet has neither label. The classifier sees most night skies as scenery.
    nightSky: Math.max(0, toLogOdds(classShares.landscape)),
    moon: 0,
  };
}

function weighIndicators({ indicatorScores }: SceneSignals): LabelWeights {
  return Object.fromEntries(
    SCENE_LABELS.map((label) => [label, INDICATOR_WEIGHT * (indicatorScores[label] ?? 0)]),
  );
}

function weighFace({ face }: SceneSignals): LabelWeights {
  const presence = computeRamp(face.probability, 0.45, 0.8);
  const closeness = computeRamp(Math.sqrt(Math.abs(face.width * face.height)), 0.04, 0.15);
  return { portrait: presence * (4 + 6 * closeness), sport: 3 * presence * (1 - closeness) };
}

function weighStructure({ structure }: SceneSignals): LabelWeights {
  const darkness = computeRamp(structure.medianLuma, 80, 35);
  const stars = computeRamp(structure.starCoverage, 0.05, 0.5);
  const plainSky = computeRamp(structure.backgroundFraction, 0.45, 0.65);
  const blackSky = computeRamp(structure.backgroundLuma, 25, 10);
  const emptySky = computeRamp(structure.backgroundFraction, 0.65, 0.9);
  const disc = computeRamp(structure.discCompactness, 0.4, 0.75);
  const verticals = computeRamp(structure.verticalEdgeFraction, 0.03, 0.2);
  return {
    nightSky: 8.5 * stars + 3 * darkness - 3 * verticals,
    // A large disc leaves little sky, but a black one. A crescent is not compact, so an empty dark frame counts too.
    moon: 8 * Math.max(plainSky, blackSky) * disc + 6.5 * darkness * emptySky * (1 - stars),
    architecture: 2.25 * verticals,
    landscape: -1.5 * verticals - 1.5 * darkness,
  };
}

function weighExposure({ ev100, structure }: SceneSignals): LabelWeights {
  if (ev100 === null) return {};
  // Only a sunlit object leaves the frame black at a daylight exposure.
  const isolatedSunlight = computeRamp(ev100, 7, 11) * computeRamp(structure.medianLuma, 20, 5);
  return {
    nightSky: 5 * computeRamp(ev100, 1, -3) - 8 * computeRamp(ev100, 2, 7),
    moon: 3 * isolatedSunlight,
  };
}

/** A phone takes most photos at 24 to 28 mm, so only ultra-wide and telephoto lenses are evidence. */
function weighFocalLength({ focal35Mm }: SceneSignals): LabelWeights {
  if (focal35Mm === null) return {};
  const telephoto = computeRamp(focal35Mm, 135, 400);
  const ultraWide = computeRamp(focal35Mm, 24, 16);
  return {
    wildlife: 1.5 * telephoto - ultraWide,
    sport: telephoto,
    moon: 1.5 * telephoto - 2 * ultraWide,
    food: -2 * telephoto,
    landscape: ultraWide - telephoto,
    architecture: ultraWide - telephoto,
    nightSky: ultraWide,
  };
}

/** Adds the log-odds of each signal and returns all labels, the most likely first. Confidences sum to < 1. */
export function rankLabels(signals: SceneSignals): SceneCandidate[] {
  const evidence = [
    weighClasses,
    weighIndicators,
    weighFace,
    weighStructure,
    weighExposure,
    weighFocalLength,
  ].map((weigh) => weigh(signals));
  const labelOdds = SCENE_LABELS.map((label) => ({
    label,
    odds: Math.exp(
      evidence.reduce((sum, logOdds) => sum + (logOdds[label] ?? 0), LABEL_PRIORS[label]) /
        CONFIDENCE_TEMPERATURE,
    ),
  }));
  const totalOdds = labelOdds.reduce((sum, { odds }) => sum + odds, Math.exp(UNKNOWN_LOG_ODDS));
  return labelOdds
    .map(({ label, odds }) => ({ label, confidence: odds / totalOdds }))
    .sort((left, right) => right.confidence - left.confidence);
}
