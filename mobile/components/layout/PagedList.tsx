import type { Page } from '@hvilina/types/driver'
import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import Banner from '@/components/ui/Banner'
import Button from '@/components/ui/Button'
import { GUTTER } from '@/config/theme'
import useT from '@/hooks/useT'
import { messageOf } from '@/utils/failure'
import QueryView from './QueryView'

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Page<Item>[]>
  header?: ReactElement
  empty: ReactElement
  renderItem: (item: Item, previous: Item | undefined) => ReactElement
}

/** A long list that reads its next page as the end comes near. It scrolls by itself. */
const PagedList = <Item extends { id: string }>({ query, header, empty, renderItem }: PagedListProps<Item>): ReactElement => {
  const t = useT()
  const items = query.data?.flatMap((page) => page.items) ?? []
  const readOn = (): void => void query.fetchNextPage({ cancelRefetch: false })
  const footer = query.isFetchNextPageError
    ? <Banner tone="warning" text={messageOf(query.error)} action={{ label: t('common.retry'), busy: query.isFetching, onPress: readOn }} />
    : <Button kind="text" label={t('common.more')} busy={query.isFetchingNextPage} onPress={readOn} />
  return (
    <QueryView query={query}>
      {() => (
        <FlatList
          data={items}
          renderItem={({ item, index }) => renderItem(item, items[index - 1])}
          ListHeaderComponent={header}
          ListEmptyComponent={empty}
          ListFooterComponent={query.hasNextPage ? footer : undefined}
          onEndReached={query.hasNextPage && !query.isError ? readOn : undefined}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
        />
      )}
    </QueryView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 8, paddingHorizontal: GUTTER, paddingBottom: 16 },
})

export default PagedList
