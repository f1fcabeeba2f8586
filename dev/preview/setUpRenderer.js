import { registerAsset } from 'react-native-web/dist/modules/AssetRegistry';

// Metro registers images in React Native's registry; react-native-web reads its own.
require('@react-native/assets-registry/registry').registerAsset = registerAsset;
