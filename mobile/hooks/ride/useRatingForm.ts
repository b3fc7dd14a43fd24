import { type Rating, type Rental, rentalApi } from '@hvilina/types/driver'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { call } from '@/services/apiClient'
import { queryClient, queryOf } from '@/services/queries'
import * as toast from '@/utils/toast'

export interface RatingForm {
  stars: number
  comment: string
  /** The server has this rating, comment and all. */
  saved: boolean
  sending: boolean
  rate: (stars: number) => void
  type: (comment: string) => void
  send: (onSuccess?: () => void) => void
}

/** A star is sent at a tap; a comment may follow it. */
const useRatingForm = ({ id, rating }: Rental): RatingForm => {
  const [stars, setStars] = useState(rating?.stars ?? 0)
  const [comment, setComment] = useState(rating?.comment ?? '')
  const words = comment.trim() || null
  const { mutate, isPending } = useMutation({
    // Quick taps reach the server in their order.
    scope: { id },
    mutationFn: (body: Rating) => call(rentalApi.rate, { params: { id }, body }),
    onSuccess: (rated) => queryClient.setQueryData(queryOf(rentalApi.read, { params: { id } }).queryKey, rated),
    onError: toast.failure,
  })
  return {
    stars,
    comment,
    saved: rating?.stars === stars && (rating.comment || null) === words,
    sending: isPending,
    rate: (chosen) => {
      setStars(chosen)
      mutate({ stars: chosen, comment: words })
    },
    type: setComment,
    send: (onSuccess) => mutate({ stars, comment: words }, { onSuccess }),
  }
}

export default useRatingForm
