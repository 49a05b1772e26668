// First, because the system may start the app for this task alone.
import './src/features/trip/services/position-task';
import 'expo-router/entry';
