import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tints } from '@/constants/theme';
import { Text } from './Text';

const TINTS = [tints.blue, tints.gold, tints.green, tints.violet, tints.teal, tints.pink];

interface Props extends Pick<ImageProps, 'source' | 'recyclingKey' | 'onError' | 'cachePolicy'> {
  name: string;
  size?: number;
}

/** A photo over initials, which show until it loads and if it never does. */
export function Avatar({ name, size = 44, ...image }: Props): ReactElement {
  const letters = name.split(/\s+/).flatMap((word) => [...word].slice(0, 1));
  const initials = [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  const { ink, ground } = TINTS[sum % TINTS.length] ?? tints.blue;
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-full bg-${ground}`}
      style={{ width: size, height: size }}
    >
      <Text
        weight="semibold"
        tone={ink}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initials}
      </Text>
      {image.source ? (
        <Image accessibilityLabel="" contentFit="cover" style={StyleSheet.absoluteFill} {...image} />
      ) : null}
    </View>
  );
}
