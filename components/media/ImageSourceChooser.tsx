import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImportProblemBanner } from '@/components/media/ImportProblemBanner';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/spacing';
import { type ImageImportOptions, useImageImport } from '@/hooks/media/useImageImport';

interface ImageSourceChooserProps extends ImageImportOptions {
  cameraLabel?: string;
}

/** The Camera and Library buttons, and the explanation of an import that did not succeed. */
export function ImageSourceChooser({
  cameraLabel = 'Camera',
  ...options
}: ImageSourceChooserProps): ReactElement {
  const { importImages, activeSource, isImporting, problem } = useImageImport(options);
  const sourceButtons = [
    { source: 'camera', label: cameraLabel, icon: 'camera-outline' },
    { source: 'library', label: 'Library', icon: 'images-outline' },
  ] as const;
  return (
    <View style={styles.chooser}>
      <View style={styles.buttons}>
        {sourceButtons.map(({ source, ...buttonProps }) => (
          <Button
            key={source}
            {...buttonProps}
            isCompact
            variant="outlined"
            isLoading={source === activeSource}
            isDisabled={isImporting && source !== activeSource}
            onPress={() => importImages(source)}
            style={styles.button}
          />
        ))}
      </View>
      {problem && <ImportProblemBanner problem={problem} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { gap: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
