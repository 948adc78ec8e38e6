import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from './commands';
import { FRONTEND_DIRECTORY } from './paths';

const OUTPUT_DIRECTORY = path.join(FRONTEND_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'] as const;
const BYTES_PER_MB = 1_000_000;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

export interface Bundle {
  platform: Platform;
  codeMb: number;
  assetsMb: number;
  /** The bundled modules' paths from the repository root, each with a leading slash. */
  sourcePaths: string[];
}

function readOutputJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function sumFileSizesMb(fileNames: string[]): number {
  const sizes = [...new Set(fileNames)].map(
    (fileName) => statSync(path.join(OUTPUT_DIRECTORY, fileName)).size,
  );
  return sizes.reduce((total, size) => total + size, 0) / BYTES_PER_MB;
}

/** Exports the production entry point to `frontend/dist`. `exportOptions` go to `expo export`. */
export function exportBundles(exportOptions: string[] = []): Bundle[] {
  // Without --clear, Metro's cache would supply the EXPO_PUBLIC_API_URL of an earlier build.
  runCommand(['expo', 'export', '--clear', '--source-maps', 'external', ...exportOptions], {
    cwd: FRONTEND_DIRECTORY,
  });
  const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');
  return PLATFORMS.map((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    return {
      platform,
      codeMb: sumFileSizesMb([bundle]),
      assetsMb: sumFileSizesMb(assets.map((asset) => asset.path)),
      sourcePaths: readOutputJson<{ sources: string[] }>(`${bundle}.map`).sources,
    };
  });
}
