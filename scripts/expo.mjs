// The Expo CLI, set up so that it needs no account and no network.
process.env.EXPO_OFFLINE ??= '1';
process.env.EXPO_NO_TELEMETRY ??= '1';

await import('expo/bin/cli');
