import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import openapiTS, { astToString, type SchemaObject } from 'openapi-typescript';
import ts from 'typescript';

import { runCommand, runScript } from './support/commands';
import { BACKEND_DIRECTORY, FRONTEND_DIRECTORY, ROOT_DIRECTORY } from './support/paths';

const OPENAPI_PATH = path.join(BACKEND_DIRECTORY, 'openapi.json');
const TYPES_PATH = path.join(FRONTEND_DIRECTORY, 'services/api/schema.generated.ts');
const TYPES_HEADER = '// Generated from backend/openapi.json by `npm run generate:api`.\n\n';

/** openapi-typescript types an uploaded file as `string` by default. */
function transformUpload(schema: SchemaObject): ts.TypeNode | undefined {
  return 'contentMediaType' in schema ? ts.factory.createTypeReferenceNode('Blob') : undefined;
}

async function generateFiles(): Promise<void> {
  runCommand(['poetry', 'run', 'python', '-m', 'pouncer.export_openapi'], {
    cwd: BACKEND_DIRECTORY,
  });
  const ast = await openapiTS(pathToFileURL(OPENAPI_PATH), {
    defaultNonNullable: false,
    transform: transformUpload,
  });
  await writeFile(TYPES_PATH, TYPES_HEADER + astToString(ast));
}

/** Regenerates the files, and fails if that changed any. */
async function checkFiles(): Promise<void> {
  const filePaths = [OPENAPI_PATH, TYPES_PATH];
  const readFiles = () => Promise.all(filePaths.map((filePath) => readFile(filePath, 'utf8')));

  const previousContents = await readFiles();
  await generateFiles();
  const contents = await readFiles();

  const stalePaths = filePaths
    .filter((_, index) => contents[index] !== previousContents[index])
    .map((filePath) => path.relative(ROOT_DIRECTORY, filePath));
  if (stalePaths.length > 0) {
    throw new Error(`Stale API files were regenerated; commit them: ${stalePaths.join(', ')}`);
  }
}

const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
runScript(values.check ? checkFiles : generateFiles);
