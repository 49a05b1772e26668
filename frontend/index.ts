// First, because the system may start the app for this task alone.
import './src/runtime/startup/position-task';
import 'expo-router/entry';

// The website's first script then holds all that signing in needs, and no more.
// eslint-disable-next-line @typescript-eslint/no-require-imports
if (process.env.EXPO_OS === 'web') require('./app/_layout');
