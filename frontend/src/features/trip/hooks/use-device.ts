import { useQuery } from '@tanstack/react-query';
import { getPowerStateAsync } from 'expo-battery';
import { mayNotify } from '@/runtime/positions/watchdog';
import { findVoices } from '@/runtime/speech/installed-voices';

/** The device is asked again while the driver plugs it in or installs a voice. */
const POLLED = { refetchInterval: 4_000, gcTime: 0 } as const;

export const useInstalledVoices = () =>
  useQuery({ queryKey: ['voices'], queryFn: findVoices, ...POLLED });

export const useMayNotify = () =>
  useQuery({ queryKey: ['mayNotify'], queryFn: mayNotify, ...POLLED });

export const usePowerState = () =>
  useQuery({ queryKey: ['power'], queryFn: getPowerStateAsync, ...POLLED });
