// The web build gives these a script of their own, which runs while the rest of the app is still downloading. They
// bring in React and most of react-native-web. Keep them near a third of the first load, so that they arrive early.
import 'expo';
import 'react-native-safe-area-context';
import 'react-native-toast-message';
