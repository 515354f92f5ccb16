import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../key-value-store';

// The library does not exclude its database from iCloud backup, so AppDelegate.swift does.
export const keyValueStore: KeyValueStore = createAsyncStorage('tunefinch');
