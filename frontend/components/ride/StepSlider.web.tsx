import { useEffect, useRef } from 'react';
import { PALETTE, SIZE } from '@/constants/Theme';
import type { StepSliderProps } from './StepSlider';

/**
 * The browser's own slider. The phones' library takes no keys here, and can miss its own position
 * on the page, after which every click sets the wrong load.
 */
export default function StepSlider(props: StepSliderProps) {
  const { label, value, dragged, valueText, range, onDrag, onRelease } = props;
  const input = useRef<HTMLInputElement>(null);

  // React has no name for the event that ends a drag or follows a key.
  useEffect(() => {
    const slider = input.current;
    if (!slider) return;
    const release = () => onRelease(slider.valueAsNumber);
    slider.addEventListener('change', release);
    return () => slider.removeEventListener('change', release);
  }, [onRelease]);

  const shown = dragged ?? value;
  const filled = (100 * (shown - range.min)) / (range.max - range.min);
  const track = `linear-gradient(to right, ${PALETTE.sky} ${filled}%, ${PALETTE.raised} 0)`;
  return (
    <input
      ref={input}
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      min={range.min}
      max={range.max}
      step={range.step}
      value={shown}
      onChange={({ target }) => onDrag(target.valueAsNumber)}
      style={{ ...BARE, background: `${track} center / 100% 4px no-repeat` }}
    />
  );
}

const BARE = {
  appearance: 'none',
  accentColor: PALETTE.text,
  height: SIZE.touch,
  margin: 0,
  cursor: 'pointer',
  // Keeps the focus ring clear of the words above.
  outlineOffset: -10,
} as const;
