import type { ComponentProps, ReactElement } from 'react'
import Button from '@/components/ui/Button'
import type { CarCommands } from '@/hooks/ride/useCarCommands'
import useOnline from '@/hooks/useOnline'
import useT from '@/hooks/useT'
import type { Intent } from '@/models/ride/intents'

interface CommandButtonProps extends Partial<ComponentProps<typeof Button>> {
  intent: Intent
  commands: CarCommands
}

/** Off while the phone is offline or the car is answering another command. */
const CommandButton = ({ intent, commands: { send, sending }, disabled, ...button }: CommandButtonProps): ReactElement => {
  const t = useT()
  const online = useOnline()
  return (
    <Button
      label={t(`ride.commands.${intent}`)}
      busy={sending === intent}
      disabled={disabled || !online || sending !== null}
      onPress={() => send(intent)}
      {...button}
    />
  )
}

export default CommandButton
