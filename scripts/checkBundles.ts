// Exports the production bundles, and fails if one is too large or contains development code.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 5_000_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|bench|scripts)\/|node_modules\/(maplibre-gl|sql\.js|react-native-web)\//;
/** Four weights of Inter and one icon font. */
const EXPECTED_FONT_COUNT = 5;

interface PlatformFiles {
  readonly bundle: string;
  readonly assets: readonly { readonly path: string; readonly ext: string }[];
}

function readJson<Value>(fileName: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8')) as Value;
}

function checkPlatform(platform: string, { bundle, assets }: PlatformFiles): string[] {
  const bundleBytes = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const fontCount = assets.filter((asset) => asset.ext === 'ttf').length;
  console.log(`${platform}: ${(bundleBytes / 1e6).toFixed(2)} MB, ${sources.length} modules, ${fontCount} fonts`);

  const problems = sources.filter((source) => DEVELOPMENT_SOURCE.test(source)).map((source) => `contains ${source}`);
  // Without this check, a change in the form of the paths would make the one above always pass.
  if (!sources.some((source) => /^\/?src\//.test(source))) problems.push('has no source path that starts with src/');
  if (bundleBytes > MAX_BUNDLE_BYTES) problems.push(`has ${bundleBytes} bytes, more than ${MAX_BUNDLE_BYTES}`);
  if (fontCount !== EXPECTED_FONT_COUNT) problems.push(`has ${fontCount} fonts, expected ${EXPECTED_FONT_COUNT}`);
  return problems.map((problem) => `the ${platform} bundle ${problem}`);
}

// Hermes ships no bytecode compiler for Linux on Arm.
const bytecodeOptions = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const exportOptions = ['--platform', 'android', '--platform', 'ios', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
execFileSync('npx', ['expo', 'export', ...exportOptions, ...bytecodeOptions], {
  stdio: 'inherit',
  // Without a token the bundler drops Mapbox as dead code.
  env: { EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.placeholder', ...process.env, EXPO_OFFLINE: '1' },
});

const { fileMetadata } = readJson<{ fileMetadata: Record<string, PlatformFiles> }>('metadata.json');
const problems = Object.entries(fileMetadata).flatMap(([platform, files]) => checkPlatform(platform, files));
for (const problem of problems) console.error(problem);
process.exitCode = problems.length === 0 ? 0 : 1;
