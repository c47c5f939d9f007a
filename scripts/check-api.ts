// Runs the generators, and fails if they change a file. The changed files remain, ready to commit.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const GENERATED_PATHS = ['server/openapi.json', 'server/migrations', 'src/shared/api/generated'];

function listFiles(path: string): string[] {
  if (statSync(path).isFile()) return [path];
  return readdirSync(path).flatMap((name) => listFiles(join(path, name)));
}

function readGeneratedFiles(): Map<string, string> {
  const paths = GENERATED_PATHS.flatMap(listFiles);
  return new Map(paths.map((path) => [path, readFileSync(path, 'utf8')]));
}

const previousFiles = readGeneratedFiles();
execSync('npm run generate:api', { stdio: 'inherit' });
const migrationOutput = execSync('npm run generate:migration --prefix server').toString();
const currentFiles = readGeneratedFiles();

const outdatedPaths = [...new Set([...previousFiles.keys(), ...currentFiles.keys()])].filter(
  (path) => previousFiles.get(path) !== currentFiles.get(path),
);
if (outdatedPaths.length > 0) {
  console.error(`These generated files were out of date:\n${outdatedPaths.join('\n')}`);
  process.exit(1);
}
// drizzle-kit also exits with code 0 when it fails, or needs an answer about a renamed column.
if (!migrationOutput.includes('No schema changes')) {
  console.error(`drizzle-kit did not confirm that the migrations are current:\n${migrationOutput}`);
  process.exit(1);
}
console.log('The OpenAPI file, the API client and the migrations are up to date.');
