import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
// Installs the loader that the dynamic import below needs.
import 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

async function startPreview(): Promise<void> {
  // The sign-in popup loads this entry point too, and only hands its URL to the opener.
  if (maybeCompleteAuthSession().type === 'success') return;

  // Skia reads the CanvasKit global on import, so the app is imported after it loads.
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  await import('./register-preview');
}

void startPreview();
