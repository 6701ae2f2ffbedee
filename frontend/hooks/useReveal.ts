import { useLayoutEffect, useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { GAP } from '@/constants/Theme';
import { useEditor } from '@/stores/editor';

/**
 * Scrolls the open row into view. When that row moves in the list, the list moves under it, so that
 * its buttons stay beneath the rider's finger.
 */
export function useReveal(openId: number | null, place: number) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const openRowRef = useRef<View>(null);
  const view = useRef({ offset: 0, height: 0 });
  const last = useRef({ openId, place, top: 0 });
  const reveals = useEditor((editor) => editor.reveals);

  useLayoutEffect(() => {
    const { offset, height } = view.current;
    if (!contentRef.current) return;
    openRowRef.current?.measureLayout(contentRef.current, (_left, top, _width, rowHeight) => {
      const hasMoved = last.current.openId === openId && last.current.place !== place;
      const showingFoot = top + rowHeight + GAP.sm - height;
      const y = hasMoved
        ? offset + top - last.current.top
        : Math.min(top, Math.max(offset, showingFoot));
      last.current = { openId, place, top };
      if (height > 0) scrollRef.current?.scrollTo({ y: Math.max(0, y), animated: !hasMoved });
    });
  }, [openId, place, reveals]);

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => void (view.current.offset = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => void (view.current.height = nativeEvent.layout.height),
  };
  return { scrollRef, scrollProps, contentRef, openRowRef };
}
