import { useState } from 'react';

import { useServices } from '@/hooks/useServices';

export type RecognitionState =
  { status: 'idle' | 'running' | 'completed' } | { status: 'failed'; error: unknown };

interface TextRecognition {
  getRecognitionState(mediaKey: string): RecognitionState;
  /** Recognizes the images one at a time. Never rejects. */
  recognizeImages(mediaKeys: readonly string[]): Promise<void>;
}

export function useTextRecognition(
  onRecognize: (mediaKey: string, lines: string[]) => void,
): TextRecognition {
  const { media, ocr } = useServices();
  const [states, setStates] = useState<Record<string, RecognitionState>>({});

  function setRecognitionState(mediaKey: string, state: RecognitionState): void {
    setStates((previousStates) => ({ ...previousStates, [mediaKey]: state }));
  }

  async function recognizeImage(mediaKey: string): Promise<void> {
    const imageUri = media.getLocalUri(mediaKey);
    if (imageUri === null) throw new Error(`No local file for mediaKey ${mediaKey}`);
    onRecognize(mediaKey, await ocr.recognize(imageUri));
    setRecognitionState(mediaKey, { status: 'completed' });
  }

  async function recognizeImages(mediaKeys: readonly string[]): Promise<void> {
    mediaKeys.forEach((mediaKey) => setRecognitionState(mediaKey, { status: 'running' }));
    for (const mediaKey of mediaKeys) {
      await recognizeImage(mediaKey).catch((error: unknown) =>
        setRecognitionState(mediaKey, { status: 'failed', error }),
      );
    }
  }

  return {
    getRecognitionState: (mediaKey) => states[mediaKey] ?? { status: 'idle' },
    recognizeImages,
  };
}
