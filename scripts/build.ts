import { exportBundles, type Bundle } from './support/bundles';
import { runScript } from './support/commands';

function assertNoDevCode({ platform, sourcePaths }: Bundle): void {
  // A change in Metro's path format would otherwise make the check below always pass.
  if (!sourcePaths.includes('/frontend/index.ts')) {
    throw new Error(`The ${platform} source map does not list /frontend/index.ts`);
  }
  const devPaths = sourcePaths.filter((sourcePath) => sourcePath.startsWith('/dev/'));
  if (devPaths.length > 0) {
    throw new Error(`The ${platform} bundle holds development code: ${devPaths.join(', ')}`);
  }
}

runScript(async () => {
  for (const bundle of exportBundles(process.argv.slice(2))) {
    assertNoDevCode(bundle);
    const { platform, codeMb, assetsMb } = bundle;
    console.log(`${platform}: bundle ${codeMb.toFixed(2)} MB, assets ${assetsMb.toFixed(2)} MB`);
  }
});
