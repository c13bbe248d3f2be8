import { Image, type ImageContentFit, type ImageStyle } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import type { StyleProp } from 'react-native';

import { useServices } from '../../../store/ServicesContext';
import { useThemeName } from '../../../theme/ThemeContext';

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
  const { photoStorage } = useServices().devices;
  const opacity = useThemeName() === 'night' ? NIGHT_OPACITY : 1;
  const [urisByPath, setUrisByPath] = useState<Readonly<Record<string, string | null>>>({});
  const uri = urisByPath[path];

  useEffect(() => {
    const setUri = (resolvedUri: string | null): void => setUrisByPath((uris) => ({ ...uris, [path]: resolvedUri }));
    photoStorage.resolveUri(path).then(setUri, (error: unknown) => {
      console.error(`resolving photo ${path} failed`, error);
      setUri(null);
    });
  }, [photoStorage, path]);

  if (uri === null) return fallback;
  return (
    <Image
      testID="photo"
      source={uri}
      contentFit={contentFit}
      // A disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      onError={() => setUrisByPath({ ...urisByPath, [path]: null })}
      style={[style, { opacity }]}
    />
  );
}
