import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { changePassword, checkSubscription, signIn, signOut } from '@/data/account/session.service';

export const useSignIn = () => useMutation({ mutationFn: signIn });

export const useChangePassword = () => useMutation({ mutationFn: changePassword });

export const useCheckSubscription = () =>
  useMutation({ mutationFn: () => checkSubscription({ always: true }) });

export const useSignOut = (onSettled: () => void) =>
  useMutation({
    mutationFn: signOut,
    // The next user starts at Home, not on this one's last page.
    onSuccess: () => router.replace('/'),
    onSettled,
  });
