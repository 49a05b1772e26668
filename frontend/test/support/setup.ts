jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-sqlite/kv-store', () => {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    multiSet: async (pairs) => pairs.forEach(([key, text]) => values.set(key, text)),
  };
});
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  AndroidAudioUsage: {},
  setNotificationChannelAsync: async () => {},
  getPermissionsAsync: async () => ({ granted: false }),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));
