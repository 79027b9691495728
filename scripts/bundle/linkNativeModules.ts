import {type PhonePlatform, runNodeScript} from './runTool';

function runAutolinking(command: string, platform: string): unknown {
  return JSON.parse(
    runNodeScript('node_modules/expo/bin/autolinking', [
      command,
      '--json',
      `--platform=${platform}`,
    ]),
  );
}

/** Resolves the native modules as Gradle and CocoaPods do, runs codegen for them and returns their names. */
export function linkNativeModules(
  platform: PhonePlatform,
  outputDirectory: string,
): string[] {
  const {modules} = runAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  ) as {modules: {packageName: string}[]};
  const {dependencies} = runAutolinking('react-native-config', platform) as {
    dependencies: Record<string, unknown>;
  };

  runNodeScript(
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    [
      '--path=.',
      `--targetPlatform=${platform}`,
      `--outputPath=${outputDirectory}`,
      '--forceOutputPath',
    ],
  );

  return [
    ...new Set([
      ...modules.map(module => module.packageName),
      ...Object.keys(dependencies),
    ]),
  ];
}
