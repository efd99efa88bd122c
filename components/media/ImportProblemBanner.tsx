import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { ImportProblem } from '@/hooks/media/useImageImport';
import { useServices } from '@/hooks/useServices';

const DENIED_CONTENT = {
  cameraDenied: {
    icon: 'camera',
    title: 'Camera access is off',
    message: 'Allow it in Settings to take a photo, or choose one from your library.',
  },
  libraryDenied: {
    icon: 'images',
    title: 'Photo access is off',
    message: 'Allow it in Settings to choose a photo, or take one with the camera.',
  },
} as const;

export function ImportProblemBanner({ problem }: { problem: ImportProblem }): ReactElement {
  const { imagePicker } = useServices();
  if (problem === 'failed') {
    return (
      <Banner
        isInset
        tone="error"
        title="A photo could not be added"
        message="Try another one, or free up some space on your phone."
      />
    );
  }
  return (
    <Banner
      isInset
      tone="warning"
      {...DENIED_CONTENT[problem]}
      action={{ label: 'Open Settings', onPress: () => void imagePicker.openSettings() }}
    />
  );
}
