import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { AssistantMessage } from '@/lib/database/assistantMessages';

import { ChatMessage } from './ChatMessage';
import { ChatScrollView } from './ChatScrollView';
import { PendingAnswer } from './PendingAnswer';

interface MessageListProps {
  /** Newest first. */
  messages: AssistantMessage[];
  pendingQuestion: string | null;
  onEndReached: () => void;
}

export function MessageList({ messages, pendingQuestion, onEndReached }: MessageListProps): ReactElement {
  const listRef = useRef<FlatList<AssistantMessage>>(null);
  const [listHeight, setListHeight] = useState(0);
  const [newestHeight, setNewestHeight] = useState(0);
  const newestId = messages[0]?.id;
  const isPending = pendingQuestion !== null;
  const isMeasured = listHeight > 0;

  // An inverted list rests at the end of the newest answer, but its first lines matter most.
  const scrollToNewest = useEffectEvent(() => {
    const offset = isPending ? 0 : Math.max(0, newestHeight + 2 * SPACING.md - listHeight);
    listRef.current?.scrollToOffset({ offset, animated: false });
  });
  // Not for every `listHeight`: it changes as the input grows, and the reader keeps their position then.
  useEffect(() => scrollToNewest(), [newestId, newestHeight, isMeasured, isPending]);

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      renderItem={({ item }) => (
        <View
          onLayout={({ nativeEvent }) => item.id === newestId && setNewestHeight(nativeEvent.layout.height)}
        >
          <ChatMessage message={item} />
        </View>
      )}
      ListHeaderComponent={isPending ? <PendingAnswer question={pendingQuestion} /> : null}
      renderScrollComponent={(props) => <ChatScrollView {...props} />}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
      onEndReached={onEndReached}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      role="log"
      aria-label="Messages"
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // `flex-end` is the top of an inverted list.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
