import { useStore } from 'zustand';
import type { DeviceState } from './deviceStore';
import { useStores } from './StoresProvider';

export const useDevice = (): DeviceState => useStore(useStores().device.state);
