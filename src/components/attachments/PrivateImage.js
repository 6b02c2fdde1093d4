/** @import { ImageProps } from 'expo-image' */
import { Image } from 'expo-image';
import { useMemo } from 'react';

/** @typedef {{ uri: string, headers?: Record<string, string> }} Source */

/**
 * An image that is never written to the disk cache, where it would outlive the sign-in.
 * @param {Omit<ImageProps, 'source'> & { source: Source, alt: string }} props
 */
export function PrivateImage({ source, alt, ...props }) {
  // On the web, each new source object is fetched again.
  const written = JSON.stringify(source);
  const stable = useMemo(() => JSON.parse(written), [written]);
  return <Image source={stable} cachePolicy="memory" accessibilityLabel={alt} {...props} />;
}
