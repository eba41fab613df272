import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';
import type { ImageSourcePropType } from 'react-native';

interface ZoomableImageProps {
  source: ImageSourcePropType;
  label: string;
  /** At 1 the whole image fits; above 1 it scrolls on both axes. */
  scale: number;
}

export function ZoomableImage({
  source,
  label,
  scale,
}: ZoomableImageProps): ReactElement {
  const verticalRef = useRef<ScrollView>(null);
  const horizontalRef = useRef<ScrollView>(null);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const size = {
    width: viewport.width * scale,
    height: viewport.height * scale,
  };

  function scrollToCenter(): void {
    const x = (size.width - viewport.width) / 2;
    const y = (size.height - viewport.height) / 2;
    horizontalRef.current?.scrollTo({ x, animated: false });
    verticalRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <ScrollView
      ref={verticalRef}
      tabIndex={0}
      style={styles.viewport}
      onLayout={event => setViewport(event.nativeEvent.layout)}
      onContentSizeChange={scrollToCenter}
    >
      <ScrollView ref={horizontalRef} tabIndex={0} horizontal>
        <Image
          accessible
          aria-label={label}
          source={source}
          resizeMode="contain"
          style={size}
        />
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
});
