import { createContext } from 'react';
import { useStore } from 'zustand';
import type { Device } from '../device/device';
import type { Stores } from '../stores/create-stores';
import { useProvided } from './use-provided';

export interface Runtime extends Stores {
  device: Device;
  serverUrl: string;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  return useProvided(RuntimeContext);
}

export function useOnline(): boolean {
  return useStore(useRuntime().connection, (state) => state.online);
}
