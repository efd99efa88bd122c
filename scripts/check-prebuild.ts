// Generates both native projects in a temporary directory and checks their configuration.
// It needs no platform SDK and compiles nothing.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import {
  EXPECTED_NATIVE_MODULES,
  FILE_EXPECTATIONS,
  type FileExpectation,
} from '@/scripts/prebuild-expectations';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins', 'widgets'];

function runPackageCommand(projectDirectory: string, commandArguments: string[]): string {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1' };
  return execFileSync('npx', ['--no', '--', ...commandArguments], {
    cwd: projectDirectory,
    env,
    encoding: 'utf8',
  });
}

function copyProject(projectDirectory: string): void {
  for (const path of PREBUILD_INPUTS)
    cpSync(path, join(projectDirectory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
}

function listFileProblems(
  projectDirectory: string,
  { path, includes = [], excludes = [] }: FileExpectation,
): string[] {
  const filePath = join(projectDirectory, path);
  if (!existsSync(filePath)) return [`${path} was not generated`];
  const contents = readFileSync(filePath, 'utf8');
  return [
    ...includes
      .filter((text) => !contents.includes(text))
      .map((text) => `${path} must contain: ${text}`),
    ...excludes
      .filter((text) => contents.includes(text))
      .map((text) => `${path} must not contain: ${text}`),
  ];
}

function listAutolinkingProblems(projectDirectory: string): string[] {
  return Object.entries(EXPECTED_NATIVE_MODULES).flatMap(([platform, moduleNames]) => {
    const output = runPackageCommand(projectDirectory, [
      'expo-modules-autolinking',
      'resolve',
      '--json',
      `--platform=${platform}`,
    ]);
    return moduleNames
      .filter((name) => !output.includes(name))
      .map((name) => `${name} is not linked for ${platform}`);
  });
}

function checkPrebuild(projectDirectory: string): string[] {
  copyProject(projectDirectory);
  runPackageCommand(projectDirectory, ['expo', 'prebuild', '--no-install']);
  return [
    ...FILE_EXPECTATIONS.flatMap((expectation) => listFileProblems(projectDirectory, expectation)),
    ...listAutolinkingProblems(projectDirectory),
  ];
}

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'hayloft-prebuild-'));
try {
  const problems = checkPrebuild(temporaryDirectory);
  console.log(problems.join('\n') || 'The iOS and Android projects are configured as expected.');
  process.exitCode = problems.length > 0 ? 1 : 0;
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
