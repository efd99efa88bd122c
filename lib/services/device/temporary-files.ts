import { Directory, Paths } from 'expo-file-system';

// expo-image-picker, expo-image-manipulator and expo-print choose the capitalized names.
const DIRECTORY_NAMES = [
  'downloads',
  'shared',
  'ImagePicker',
  'ImageManipulator',
  'Print',
] as const;

type DirectoryName = (typeof DIRECTORY_NAMES)[number];

export function openTemporaryDirectory(name: DirectoryName): Directory {
  const directory = new Directory(Paths.cache, name);
  directory.create({ idempotent: true });
  return directory;
}

export function deleteTemporaryDirectory(name: DirectoryName): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/** Deletes the user's files in the cache directory, which also holds loaded fonts. */
export function deleteTemporaryFiles(): void {
  DIRECTORY_NAMES.forEach(deleteTemporaryDirectory);
}
