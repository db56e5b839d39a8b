import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import type {KeyValueStorage} from 'services/storage';

export const deviceStorage: KeyValueStorage = createAsyncStorage('lanetap');
