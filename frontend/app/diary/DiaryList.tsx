import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DiaryRow } from './DiaryRow';
import { EmptyDiary } from './EmptyDiary';

import { QueryView } from '@/components/QueryView';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/theme';
import { useDiaryList } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDate } from '@/lib/dates';
import type { DiaryListItem } from '@/lib/diary';
import type { LocalDate, Pet } from '@/lib/models';

/** The entries of `pet`, or of all pets without it. */
export function DiaryList({ pet }: { pet?: Pet }): ReactElement {
  const query = useDiaryList(pet?.id ?? null);

  function loadNextPage(): void {
    // Without `cancelRefetch: false`, this would cancel a refetch and keep outdated pages.
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  if (query.data?.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <EmptyDiary pet={pet} />
      </ScrollView>
    );
  }
  return (
    <QueryView query={query}>
      {(items) => (
        <FlashList
          testID="diary-list"
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.id}
          getItemType={(item) => item.type}
          onEndReached={loadNextPage}
          onEndReachedThreshold={2}
          // By default FlashList keeps its position, which puts a new first entry out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListFooterComponent={
            query.isFetchNextPageError ? (
              <Notice
                tone="danger"
                text="Older entries didn’t load."
                action={{ label: 'Try again', onPress: loadNextPage }}
              />
            ) : null
          }
        />
      )}
    </QueryView>
  );
}

function renderItem({ item }: { item: DiaryListItem }): ReactElement {
  return item.type === 'day' ? <DayHeading date={item.date} /> : <DiaryRow entry={item.entry} />;
}

function DayHeading({ date }: { date: LocalDate }): ReactElement {
  const today = useToday();
  return (
    <View style={styles.dayHeading}>
      <Section title={formatRelativeDate(date, today)} />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, padding: SPACING.screen },
  list: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
  dayHeading: { paddingVertical: SPACING.sm },
});
