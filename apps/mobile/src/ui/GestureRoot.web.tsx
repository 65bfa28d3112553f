// A browser's gestures need no root, and the library with its animations would be a quarter of start-up.
export { View as GestureRoot } from 'react-native';
