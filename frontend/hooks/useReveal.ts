import { useLayoutEffect, useRef } from 'react';
import type { ScrollView, ScrollViewProps, View, LayoutChangeEvent } from 'react-native';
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
  const fields = useRef({ openId, height: Infinity });
  const reveals = useEditor((editor) => editor.reveals);

  /** Gives the open row's top, and the nearest scroll offset that shows most of the row. */
  function measureRow(then: (top: number, showing: number) => void) {
    const { offset, height } = view.current;
    if (!contentRef.current) return;
    openRowRef.current?.measureLayout(contentRef.current, (_left, top, _width, rowHeight) =>
      then(top, Math.min(top, Math.max(offset, top + rowHeight + GAP.sm - height))),
    );
  }

  useLayoutEffect(() => {
    const { offset, height } = view.current;
    measureRow((top, showing) => {
      const hasMoved = last.current.openId === openId && last.current.place !== place;
      const y = hasMoved ? offset + top - last.current.top : showing;
      last.current = { openId, place, top };
      if (height > 0) scrollRef.current?.scrollTo({ y: Math.max(0, y), animated: !hasMoved });
    });
  }, [openId, place, reveals]);

  /** A field's error makes the row taller, and must not appear beneath the footer. */
  function onFieldsLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const before = fields.current;
    fields.current = { openId, height: layout.height };
    if (before.openId !== openId || layout.height <= before.height) return;
    measureRow((_top, y) => y > view.current.offset && scrollRef.current?.scrollTo({ y }));
  }

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => void (view.current.offset = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => void (view.current.height = nativeEvent.layout.height),
  };
  return { scrollRef, scrollProps, contentRef, openRowRef, onFieldsLayout };
}
