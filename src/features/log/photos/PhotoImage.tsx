import { Image, type ImageContentFit, type ImageStyle } from 'expo-image';
import { useState, type ReactElement } from 'react';
import type { StyleProp } from 'react-native';

import { useThemeName } from '../../../theme/ThemeContext';
import { usePhotoUriQuery } from '../logQueries';

/** A photo at full brightness would spoil night vision. */
const NIGHT_OPACITY = 0.35;

interface Props {
  readonly path: string;
  /** Shown if the file is missing or is no image. */
  readonly fallback: ReactElement;
  readonly contentFit?: ImageContentFit;
  readonly style: StyleProp<ImageStyle>;
}

/** Decorative: the control or the heading around it carries the label. */
export function PhotoImage({ path, fallback, contentFit = 'cover', style }: Props): ReactElement {
  const opacity = useThemeName() === 'night' ? NIGHT_OPACITY : 1;
  const { data: uri, isError } = usePhotoUriQuery(path);
  const [unreadablePath, setUnreadablePath] = useState<string | null>(null);

  if (uri === null || isError || unreadablePath === path) return fallback;
  return (
    <Image
      testID="photo"
      source={uri}
      contentFit={contentFit}
      // A disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      onError={() => setUnreadablePath(path)}
      style={[style, { opacity }]}
    />
  );
}
