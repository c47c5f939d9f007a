import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAuthorizationHeaders } from '../../api';
import { getDevice } from '../../device';
import { Text } from '../primitives/Text';
import { getMemberColor } from '../theme/member-color';

/** The fields have a participant's names, so that a participant can be spread into an Avatar. */
export interface AvatarPerson {
  displayName: string;
  /** A path on the API, or the URI of a local image. */
  avatarUrl?: string | null;
  /** Selects the member colour. */
  joinIndex?: number;
}

/** Only a path on the API gets the session token. */
function getImageSource(avatarUrl: string): ImageSource {
  if (!avatarUrl.startsWith('/')) return { uri: avatarUrl };
  return { uri: `${getDevice().apiUrl}${avatarUrl}`, headers: getAuthorizationHeaders() };
}

/** The photo covers the initial once it has loaded. Screen readers skip the avatar. */
export function Avatar({
  displayName,
  avatarUrl,
  joinIndex = 0,
  size = 40,
}: AvatarPerson & { size?: number }): ReactNode {
  const [initial = ''] = Array.from(displayName.trim().toUpperCase());

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: getMemberColor(joinIndex) }}
    >
      <Text
        weight="bold"
        color="on-media"
        allowFontScaling={false}
        style={{ fontSize: Math.round(size * 0.42), lineHeight: Math.round(size * 0.6) }}
      >
        {initial}
      </Text>
      {avatarUrl ? (
        <Image
          source={getImageSource(avatarUrl)}
          recyclingKey={avatarUrl}
          cachePolicy="memory-disk"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
