import { useEffect, useRef, useState } from 'react';

import type { CameraPermission, PickedImage } from '@/services/ImageSource';
import { analyzeScenePhoto, type SceneState } from '@/store/scene/analyzeScenePhoto';

import { useRecoverablePick } from '../photos/useRecoverablePick';
import { useAsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';

export type SceneSource = 'camera' | 'library';

/** The permission is read again on each return to the app, since it can change in the system settings. */
function useCameraPermission() {
  const { imageSource, appState, logError } = useServices();
  const [permission, setPermission] = useState<CameraPermission>('undetermined');
  useEffect(() => {
    const readPermission = () => void imageSource.getCameraPermission().then(setPermission, logError);
    readPermission();
    return appState.onForeground(readPermission);
  }, [appState, imageSource, logError]);
  return [permission, setPermission] as const;
}

/** Picks or captures a photo and analyses it. Leaving the screen cancels the analysis. */
export function useSceneAnalysis() {
  const services = useServices();
  const { imageSource } = services;
  const [state, setState] = useState<SceneState>({ status: 'idle' });
  const [cameraPermission, setCameraPermission] = useCameraPermission();
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function reset() {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  function analyzeImage(image: PickedImage | undefined) {
    if (!image) return;
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    void analyzeScenePhoto(services, image, controllerRef.current.signal, setState);
  }

  const runPick = useRecoverablePick({ pathname: '/scene' }, ([image]) => analyzeImage(image));

  const [capturePhoto, isCapturing] = useAsyncAction(async () => {
    const result = await runPick(() => imageSource.capturePhoto());
    if (result.status === 'captured') analyzeImage(result.image);
    if (result.status === 'refused') {
      setCameraPermission(result.permission);
      reset();
    }
  }, 'scene.errors.camera');

  const [pickPhoto, isPicking] = useAsyncAction(async () => {
    const [image] = await runPick(() => imageSource.pickFromLibrary());
    analyzeImage(image);
  }, 'photo.errors.pick');

  const busySource: SceneSource | null = isCapturing ? 'camera' : isPicking ? 'library' : null;
  return {
    state,
    cameraPermission,
    isCameraRefused: cameraPermission === 'denied' || cameraPermission === 'blocked',
    busySource,
    pick: (source: SceneSource) => (source === 'camera' ? capturePhoto() : pickPhoto()),
    analyzeImage,
    reset,
  };
}

export type SceneSession = ReturnType<typeof useSceneAnalysis>;
