import type { Place } from '@otn/domain';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { startNavigation } from '@/runtime/navigation/start-navigation';
import { allowsGuidance, askLocationAccess } from '@/runtime/positions/location-access';

/** Asks for location access, and sets off if it is given. The data is the answer. */
export const useNavigateToPlace = () =>
  useMutation({
    async mutationFn({ label, ...to }: Place) {
      const access = await askLocationAccess();
      if (allowsGuidance(access)) await startNavigation({ label, to });
      return access;
    },
    onSuccess: (access) => allowsGuidance(access) && router.push('/navigation'),
  });

export const useNavigateToStart = () =>
  useMutation({ mutationFn: startNavigation, onSuccess: () => router.replace('/navigation') });
