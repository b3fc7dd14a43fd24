import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { toast } from 'react-toastify'
import type { Refusal } from '@/services/apiClient'

/** A change that needs no form. A toast tells how it went. */
const useAction = <Result, Input = void>(
  work: (input: Input) => Promise<Result>,
  done?: string,
): UseMutationResult<Result, Refusal, Input> =>
  useMutation({ mutationFn: work, onSuccess: () => done && toast.success(done), onError: ({ message }) => toast.error(message) })

export default useAction
