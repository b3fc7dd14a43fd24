/** A dialog that is open for as long as it is mounted. Dates are plain `YYYY-MM-DD`, in no time zone. */
export interface DatePickerProps {
  title: string
  /** The date that it opens on. */
  value: string
  min: string
  max: string
  onPick: (date: string) => void
  onCancel: () => void
}

/** The payment provider's own page, which fills its parent. */
export interface CardFormProps {
  url: string
  /** What a screen reader calls the page. */
  title: string
  /** The text that the page posts to its host. */
  onMessage: (text: string) => void
  /** The page did not load. */
  onError: () => void
}
