import { AxeBuilder } from '@axe-core/playwright'
import { expect, type Page } from '@playwright/test'

const gravestFaultsOf = async (page: Page): Promise<string[]> => {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).setLegacyMode().analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`))
}

/** axe finds no serious or critical fault. It looks again while it finds one, since text that is fading in lacks contrast. */
export const expectAccessible = (page: Page): Promise<void> => expect.poll(() => gravestFaultsOf(page)).toEqual([])
