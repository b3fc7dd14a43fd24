/** What the local store hands out for a purchase. Nothing signs it: any text of this shape counts as paid. */
export const writeLocalReceipt = (tariffId: string): string => `local-store:${tariffId}:${Date.now()}${Math.random().toString(36).slice(2)}`

export const readLocalReceipt = (receipt: string): { id: string, tariffId: string } | null => {
  const [, tariffId, id] = /^local-store:([\w-]{1,64}):(\w+)$/.exec(receipt) ?? []
  return tariffId && id ? { id, tariffId } : null
}
