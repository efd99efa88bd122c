import Constants from 'expo-constants';

export function getAndroidPackageName(): string {
  const packageName = Constants.expoConfig?.android?.package;
  if (!packageName) throw new Error('expo.android.package is missing from app.json');
  return packageName;
}
