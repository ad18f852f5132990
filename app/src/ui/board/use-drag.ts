import { useEffect, useRef, useState } from 'react';
import { Animated, type ScrollView, type View } from 'react-native';
import { space } from '../theme';

/** A card held this close to a side scrolls the board, faster the closer it is. */
const EDGE = space(14);
const FASTEST_STEP = 14;
const FRAME_MS = 16;

export interface Point {
  absoluteX: number;
  absoluteY: number;
}

interface Geometry {
  width: number;
  laneWidth: number;
  laneCount: number;
  inset: number;
}

/** Follows a card that is being carried: where it is, which lane it is over, and scrolling at the edges. */
export function useDrag<Card>(
  { width, laneWidth, laneCount, inset }: Geometry,
  onDrop: (card: Card, lane: number) => void,
) {
  const board = useRef<View>(null);
  const scroller = useRef<ScrollView>(null);
  const [{ position, now }] = useState(() => ({
    position: new Animated.ValueXY(),
    now: { left: 0, top: 0, x: 0, scrolled: 0, card: undefined as Card | undefined },
  }));
  const [carried, setCarried] = useState<Card>();
  const [lane, setLane] = useState<number>();

  const laneUnder = () => Math.max(0, Math.min(laneCount - 1, Math.floor((now.x + now.scrolled - inset) / laneWidth)));

  function move({ absoluteX, absoluteY }: Point) {
    now.x = absoluteX - now.left;
    position.setValue({ x: now.x, y: absoluteY - now.top });
    setLane(laneUnder());
  }

  function scrollAtEdge() {
    const depth = Math.max(now.x - (width - EDGE), 0) - Math.max(EDGE - now.x, 0);
    if (!depth) return;
    const end = Math.max(laneWidth * laneCount + 2 * inset - width, 0);
    now.scrolled = Math.max(0, Math.min(end, now.scrolled + FASTEST_STEP * Math.max(-1, Math.min(1, depth / EDGE))));
    scroller.current?.scrollTo({ x: now.scrolled, animated: false });
    setLane(laneUnder());
  }

  useEffect(() => {
    const timer = carried === undefined ? undefined : setInterval(scrollAtEdge, FRAME_MS);
    return () => clearInterval(timer);
  });

  return {
    board,
    scroller,
    position,
    carried,
    lane: carried && lane,
    move,
    measure: () => board.current?.measureInWindow((left, top) => Object.assign(now, { left, top })),
    onScrolled: (x: number) => void (now.card === undefined && (now.scrolled = x)),
    lift(card: Card, point: Point) {
      setCarried((now.card = card));
      move(point);
    },
    release(isDropped: boolean) {
      if (now.card !== undefined && isDropped) onDrop(now.card, laneUnder());
      setCarried((now.card = undefined));
    },
  };
}

export type Drag<Card> = ReturnType<typeof useDrag<Card>>;
