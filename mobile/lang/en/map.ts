const map = {
  carPin: '%{model}, %{carClass}, %{plate}',
} as const

export default map
