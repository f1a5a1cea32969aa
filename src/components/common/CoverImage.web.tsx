import type { ImageURISource } from 'react-native';
import type { Props } from './CoverImage';

const STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  pointerEvents: 'none',
} as const;

/** react-native-web's Image renders three times, and makes three elements, for each picture. */
export const CoverImage = ({ source, onError }: Props) => (
  <img
    alt=""
    decoding="async"
    src={(source as ImageURISource).uri}
    onError={onError}
    style={STYLE}
  />
);
