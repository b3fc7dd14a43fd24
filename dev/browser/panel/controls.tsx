import { useMutation } from '@tanstack/react-query'
import { type ReactElement, type ReactNode, useId } from 'react'

export const Card = ({ title, aside, children }: { title: string, aside?: ReactNode, children: ReactNode }): ReactElement => (
  <section className="card" aria-label={title}>
    <header><h2>{title}</h2>{aside}</header>
    {children}
  </section>
)

interface ActionProps {
  label: string
  run: () => unknown
  primary?: boolean
  disabled?: boolean
}

/** A button that waits for its work, and says why if it failed. */
export const Action = ({ label, run, primary, disabled }: ActionProps): ReactElement => {
  const { mutate, isPending, error } = useMutation({ mutationFn: async () => run() })
  return (
    <>
      <button className="action" data-primary={primary} disabled={disabled || isPending} onClick={() => mutate()}>{label}</button>
      {error && <p role="alert">{error.message}</p>}
    </>
  )
}

interface ChoiceProps<Value> {
  label: string
  /** By their labels. */
  options: Record<string, Value>
  value: Value | undefined
  onChange: (value: Value) => unknown
}

export const Choice = <Value extends boolean | string | object>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement => {
  const name = useId()
  const { mutate, isPending, variables, error } = useMutation({ mutationFn: async (next: Value) => onChange(next) })
  return (
    <div className="choice" role="radiogroup" aria-label={label}>
      <span>{label}</span>
      <div>
        {Object.entries(options).map(([text, option]) => (
          <label key={text}>
            <input type="radio" name={name} checked={option === (isPending ? variables : value)} onChange={() => mutate(option)} />
            {text}
          </label>
        ))}
      </div>
      {error && <p role="alert">{error.message}</p>}
    </div>
  )
}

export const Copyable = ({ text }: { text: string }): ReactElement => {
  const { mutate, isSuccess, reset } = useMutation({ mutationFn: () => navigator.clipboard.writeText(text) })
  return <button className="copyable" title="Copy" data-copied={isSuccess} onClick={() => mutate()} onBlur={reset}>{text}</button>
}
