import { useMutation } from '@tanstack/react-query';
import { signInAgain } from '@/data/account/session.service';

export const useSignInAgain = () => useMutation({ mutationFn: signInAgain });
