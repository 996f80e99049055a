export { GestureHandlerRootView as Gestures } from 'react-native-gesture-handler';
