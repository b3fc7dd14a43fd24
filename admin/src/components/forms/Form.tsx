import { zodResolver } from '@hookform/resolvers/zod'
import { Alert, Button, type ButtonProps, Stack } from '@mui/material'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode, SubmitEvent } from 'react'
import { type DefaultValues, type FieldValues, FormProvider, type Path, useForm, useFormState } from 'react-hook-form'
import { toast } from 'react-toastify'
import type { z } from 'zod'
import { strings } from '@/lang/validation'

export interface FormProps<Fields extends FieldValues, Values> {
  schema: z.ZodType<Values, Fields>
  defaults?: NoInfer<DefaultValues<Fields>>
  onSubmit: (values: NoInfer<Values>) => Promise<unknown>
  /** The toast that follows a success. */
  done?: string
  children?: ReactNode
}

/** The inputs inside it find it by themselves. A refusal shows above the footer, and all that was typed stays. */
export const Form = <Fields extends FieldValues, Values>(props: FormProps<Fields, Values> & { footer: ReactNode }): ReactNode => {
  const { schema, defaults, onSubmit, done, footer, children } = props
  const form = useForm<Fields, unknown, Values>({ resolver: zodResolver(schema), defaultValues: defaults })
  const sending = useMutation({ mutationFn: onSubmit, onSuccess: () => done && toast.success(done) })

  const submit = (event: SubmitEvent<HTMLFormElement>): unknown => {
    event.preventDefault()
    // React would pass the event on to a form that has opened this one in a dialog.
    event.stopPropagation()
    // A browser reports a half-typed date as empty, which an optional field would take for an answer.
    const halfTyped = [...event.currentTarget.querySelectorAll('input')].find(({ validity }) => validity.badInput)
    if (halfTyped) {
      return form.setError(halfTyped.name as Path<Fields>, { message: strings.HALF_TYPED }, { shouldFocus: true })
    }
    return form.handleSubmit((values) => new Promise((onSettled) => sending.mutate(values, { onSettled })))()
  }

  return (
    <FormProvider {...form}>
      <Stack component="form" noValidate onSubmit={submit} gap={2.25}>
        {children}
        {sending.error && <Alert severity="error">{sending.error.message}</Alert>}
        {footer}
      </Stack>
    </FormProvider>
  )
}

export const SubmitButton = (props: ButtonProps): ReactNode =>
  <Button type="submit" variant="contained" loading={useFormState().isSubmitting} {...props} />
