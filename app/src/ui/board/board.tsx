import { useState, type ReactNode } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useT, type Label } from '../language';
import { radius, space, themed } from '../theme';
import { BoardCard, useCardStyles } from './board-card';
import { useDrag } from './use-drag';

const INSET = space(3);
const NARROWEST_LANE = space(44);
const SCROLLING_LANE = space(66);

const useStyles = themed((colors) => ({
  board: { flex: 1, overflow: 'hidden' },
  lanes: { paddingHorizontal: INSET, paddingBottom: space(3) },
  lane: {
    flex: 1,
    marginHorizontal: space(1),
    borderRadius: radius.group,
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  target: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  heading: { padding: space(2) },
  cards: { gap: space(2), padding: space(1) },
  carried: { position: 'absolute', top: -space(6), pointerEvents: 'none', boxShadow: `0 8px 24px ${colors.scrim}` },
}));

export interface Lane<Key, Card> {
  key: Key;
  label: Label;
  heading: ReactNode;
  footer?: ReactNode;
  cards: readonly Card[];
}

interface Props<Key, Card> {
  lanes: readonly Lane<Key, Card>[];
  faceOf(card: Card): ReactNode;
  isMovable(card: Card): boolean;
  onOpen(card: Card): void;
  onMove(card: Card, to: Key): void;
}

/** Lanes side by side, whose cards can be dragged from one to another. */
export function Board<Key extends string, Card extends { id: string }>({
  faceOf,
  isMovable,
  onOpen,
  onMove,
  ...props
}: Props<Key, Card>) {
  const t = useT();
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const [width, setWidth] = useState(0);
  const [lanes, setLanes] = useState(props.lanes);
  const evenWidth = (width - 2 * INSET) / lanes.length;
  const laneWidth = evenWidth >= NARROWEST_LANE ? evenWidth : SCROLLING_LANE;

  const drag = useDrag<Card>({ width, laneWidth, laneCount: lanes.length, inset: INSET }, (card, index) => {
    const lane = lanes[index];
    if (lane && !lane.cards.includes(card)) onMove(card, lane.key);
  });
  // A live update waits until the card is put down.
  if (!drag.carried && lanes !== props.lanes) setLanes(props.lanes);

  return (
    <GestureHandlerRootView>
      <View ref={drag.board} style={styles.board} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <ScrollView
          ref={drag.scroller}
          horizontal
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => drag.onScrolled(nativeEvent.contentOffset.x)}
          contentContainerStyle={styles.lanes}
        >
          {lanes.map(({ key, label, heading, footer, cards }, index) => (
            <View key={key} role="group" aria-label={t(label)} style={{ width: laneWidth }}>
              <View style={[styles.lane, index === drag.lane && styles.target]}>
                <View style={styles.heading}>{heading}</View>
                <ScrollView contentContainerStyle={styles.cards}>
                  {cards.map((card) => (
                    <BoardCard
                      key={card.id}
                      card={card}
                      drag={drag}
                      isMovable={isMovable(card)}
                      onOpen={() => onOpen(card)}
                    >
                      {faceOf(card)}
                    </BoardCard>
                  ))}
                  {footer}
                </ScrollView>
              </View>
            </View>
          ))}
        </ScrollView>
        {drag.carried && (
          <Animated.View
            aria-hidden
            style={[
              cardStyles.card,
              styles.carried,
              {
                width: laneWidth - space(5),
                left: -laneWidth / 2,
                transform: [...drag.position.getTranslateTransform(), { rotate: '2deg' }],
              },
            ]}
          >
            {faceOf(drag.carried)}
          </Animated.View>
        )}
      </View>
    </GestureHandlerRootView>
  );
}
