import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** Sets the size limit of AsyncStorage's database on Android, which is 6 MB by default. */
const withAsyncStorageSize: ConfigPlugin<{ sizeMb: number }> = (config, { sizeMb }) =>
  withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    ),
  }));

export default withAsyncStorageSize;
