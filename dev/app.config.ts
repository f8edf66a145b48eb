// Expo transpiles this file only; tsx loads the TypeScript files that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../mobile/app.config';

const ICON_DIRECTORY = '../mobile/assets/icons';

const developmentConfig: ExpoConfig = {
  ...createAppConfig({ applicationId: 'app.forthright.dev', iconDirectory: ICON_DIRECTORY }),
  slug: 'forthright-dev',
  platforms: ['ios', 'android', 'web'],
  web: { favicon: `${ICON_DIRECTORY}/icon.png` },
};

export default developmentConfig;
