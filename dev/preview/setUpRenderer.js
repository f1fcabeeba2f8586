import { TextInput } from 'react-native';
import { registerAsset } from 'react-native-web/dist/modules/AssetRegistry';

// Metro registers images in React Native's registry; react-native-web reads its own.
require('@react-native/assets-registry/registry').registerAsset = registerAsset;

// BottomSheetTextInput calls this method on blur; react-native-web 0.21 lacks it.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
