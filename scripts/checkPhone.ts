/** Runs the steps of the Android and iOS builds that need no SDK. The output is in build/phone. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import ts from 'typescript';

const SYSTEMS = ['android', 'ios'] as const;
const OUTPUT_DIRECTORY = 'build/phone';
const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];
const EXPECTED_ANDROID_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'INTERNET'];
const NON_HERMES_GLOBALS = ['Buffer', 'TextDecoder', 'crypto', 'document', 'structuredClone'];

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

type System = (typeof SYSTEMS)[number];

interface AutolinkedLibrary {
  readonly name: string;
  readonly platforms: { android: { sourceDir: string } | null; ios: object | null };
}

const reactNativeManifestPath = createRequire(import.meta.url).resolve('react-native/package.json');

function runReactNative(...args: string[]): string {
  const cliPath = path.join(path.dirname(reactNativeManifestPath), 'cli.js');
  return execFileSync(process.execPath, [cliPath, ...args], { encoding: 'utf8' });
}

function buildBundle(system: System, bundlePath: string, sourceMapPath: string): void {
  runReactNative(
    'bundle',
    `--platform=${system}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${system}-assets`)}`,
    `--sourcemap-output=${sourceMapPath}`,
  );
}

function checkBundleSources(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const relativePaths = sources.map(source => path.relative('.', source));
  assert.ok(relativePaths.includes('index.js'), `${sourceMapPath} does not list index.js`);
  const developmentPaths = relativePaths.filter(relativePath =>
    DEVELOPMENT_DIRECTORIES.includes(relativePath.split(path.sep)[0]),
  );
  assert.ok(developmentPaths.length === 0, `The bundle contains ${developmentPaths.join(', ')}`);
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const relativePath = HERMESC_PATHS[process.platform];
  assert.ok(relativePath, `hermes-compiler has no binary for platform ${process.platform}`);
  const hermescPath = createRequire(reactNativeManifestPath).resolve(
    `hermes-compiler/hermesc/${relativePath}`,
  );
  execFileSync(hermescPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
}

function checkBundle(system: System): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${system}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${system}.hbc`);
  buildBundle(system, bundlePath, sourceMapPath);
  checkBundleSources(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);
  const megabytes = statSync(bytecodePath).size / 1024 / 1024;
  console.log(`${system}: ${megabytes.toFixed(1)} MB of Hermes bytecode`);
}

function checkAutolinking(libraries: AutolinkedLibrary[]): void {
  assert.ok(libraries.length > 0, 'Autolinking found no library');
  for (const { name, platforms } of libraries) {
    for (const system of SYSTEMS)
      assert.ok(platforms[system], `${name} is not linked on ${system}`);
  }
  console.log(`autolinking: ${libraries.length} libraries`);
}

function readPermissions(moduleDirectory: string): { name: string; isRemoved: boolean }[] {
  const manifest = readFileSync(path.join(moduleDirectory, 'src/main/AndroidManifest.xml'), 'utf8');
  const matches = manifest.matchAll(/<uses-permission[^>]*android:name="[\w.]*?(\w+)"[^>]*>/g);
  return Array.from(matches, ([tag, name]) => ({
    name,
    isRemoved: tag.includes('tools:node="remove"'),
  }));
}

/** Gradle merges the permissions of every library's manifest into the app's. */
function checkAndroidPermissions(libraries: AutolinkedLibrary[]): void {
  const libraryDirectories = libraries.flatMap(
    ({ platforms }) => platforms.android?.sourceDir ?? [],
  );
  const permissions = new Set<string>();
  for (const { name, isRemoved } of [...libraryDirectories, 'android/app'].flatMap(
    readPermissions,
  )) {
    if (isRemoved) permissions.delete(name);
    else permissions.add(name);
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_ANDROID_PERMISSIONS);
  console.log(`Android permissions: ${[...permissions].join(', ')}`);
}

function checkCodegen(): void {
  const codegenDirectory = path.join(OUTPUT_DIRECTORY, 'codegen');
  runReactNative('codegen', '--platform=all', `--outputPath=${codegenDirectory}`);
  const moduleRegistryPaths = [
    'android/app/build/generated/source/codegen/jni/XmlEditorSpecs-generated.cpp',
    'build/generated/ios/ReactCodegen/RCTModuleProviders.mm',
  ];
  for (const registryPath of moduleRegistryPaths) {
    const source = readFileSync(path.join(codegenDirectory, registryPath), 'utf8');
    assert.ok(source.includes('"FileAccess"'), `${registryPath} does not register FileAccess`);
  }
  console.log('codegen: FileAccess is registered on both systems');
}

/** One `/// <reference>` in a dependency's types can add the DOM or Node globals to the program. */
function checkHermesTypes(): void {
  const configFile = ts.readJsonConfigFile('tsconfig.json', name => readFileSync(name, 'utf8'));
  const { fileNames, options } = ts.parseJsonSourceFileConfigFileContent(
    configFile,
    ts.sys,
    process.cwd(),
  );
  const checker = ts.createProgram(fileNames, options).getTypeChecker();
  const declaredNames = NON_HERMES_GLOBALS.filter(name =>
    checker.resolveName(name, undefined, ts.SymbolFlags.Value, false),
  );
  assert.ok(declaredNames.length === 0, `tsconfig.json declares ${declaredNames.join(', ')}`);
  console.log('types: no DOM or Node globals in Hermes code');
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const { dependencies } = JSON.parse(runReactNative('config')) as {
  dependencies: Record<string, AutolinkedLibrary>;
};
checkHermesTypes();
checkAutolinking(Object.values(dependencies));
checkAndroidPermissions(Object.values(dependencies));
checkCodegen();
SYSTEMS.forEach(checkBundle);
