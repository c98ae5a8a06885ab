import { beforeEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { chooseLocale } from '@/lib/i18n';
import { queryCache } from '@/lib/query-cache';
import { useServerAddress } from '@/lib/server-address';
import { forgetSession } from '@/lib/session';
import { setSignOutHooks } from '@/lib/sign-out-hooks';
import { useToast } from '@/lib/toast';
import { useConnectivity } from '@/stores/connectivity';
import { resetFakeServer } from './fake-server';

configure({ asyncUtilTimeout: 20_000 });

// The cache's clean-up timers would keep Jest running.
const { queries, mutations } = queryCache.getDefaultOptions();
queryCache.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(async () => {
  // Loaded late, so that the features see a test file's own mocks.
  setSignOutHooks(jest.requireActual('@/sign-out-wipes').signOutWipes);
  resetFakeServer();
  await forgetSession();
  await chooseLocale('en');
  await AsyncStorage.clear();
  jest.requireMock('expo-secure-store').items.clear();
  useServerAddress.setState({ origin: 'https://localhost:8443' });
  useConnectivity.setState(useConnectivity.getInitialState());
  useToast.setState({ toast: null });
  jest.clearAllMocks();
});
