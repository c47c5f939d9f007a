import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { registerUserDataCleanup } from '@/shared/user-data';

/** The text of the last rate, by currency pair. */
const rateStore = createStore<Record<string, string | undefined>>()(
  persist(() => ({}), { name: 'exchangeRates:v1', storage: createJSONStorage(() => AsyncStorage) }),
);

registerUserDataCleanup(() => rateStore.setState({}, true));

export function getLastRate(currency: string, targetCurrency: string): string {
  return rateStore.getState()[`${currency}/${targetCurrency}`] ?? '';
}

export function setLastRate(currency: string, targetCurrency: string, rateText: string): void {
  rateStore.setState({ [`${currency}/${targetCurrency}`]: rateText });
}
