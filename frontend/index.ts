// First, because the system may start the app for this task alone.
import './src/runtime/startup/position-task';
import 'expo-router/entry';
