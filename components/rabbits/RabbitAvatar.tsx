import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RabbitPortrait } from '@/components/illustrations/RabbitPortrait';
import { MediaImage } from '@/components/media/MediaImage';
import { RADII } from '@/constants/spacing';
import type { Rabbit } from '@/lib/api/types';
import type { RabbitTraits } from '@/lib/rabbits/rabbit-appearance';

interface RabbitAvatarProps {
  rabbit: RabbitTraits & Pick<Rabbit, 'photoKey'>;
  size: number;
}

/** The rabbit's photo or drawing. Screen readers skip it, so show the name beside it. */
export function RabbitAvatar({ rabbit, size }: RabbitAvatarProps): ReactElement {
  const portrait = <RabbitPortrait rabbit={rabbit} />;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      {rabbit.photoKey ? (
        <MediaImage
          mediaKey={rabbit.photoKey}
          variant="thumbnail"
          fallback={portrait}
          style={{ width: size, height: size }}
        />
      ) : (
        portrait
      )}
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { overflow: 'hidden', borderRadius: RADII.full } });
