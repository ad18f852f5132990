import { msg } from '@erp/domain/core/text';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Icon } from '../ui/icon';
import { useT, type Label } from '../ui/language';
import { PhotoViewer } from '../ui/photo-viewer';
import { radius, space, themed } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { Txt } from '../ui/txt';
import { usePhoto } from './use-photo';

export const THUMBNAIL = space(24);

export const photoLabel = msg('Ảnh {number}', 'Photo {number}');
const unavailable = msg('Chưa tải được', 'Not loaded');

const useStyles = themed((colors) => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
}));

interface Props {
  /** A stored photo, unless `uri` gives one that is on the device. */
  id?: string;
  uri?: string;
  label: Label;
  /** As wide as its parent, unless given. */
  size?: number;
}

/** A square of a photo, which opens whole when it is tapped. */
export function Photo({ id, uri: local, label, size }: Props) {
  const t = useT();
  const frame = [useStyles().frame, { width: size ?? ('100%' as const) }];
  const { uri = local, hasFailed } = usePhoto(local ? undefined : id);
  const [isOpen, setOpen] = useState(false);

  if (!uri) {
    return (
      <View style={frame}>
        {hasFailed ? <Icon glyph={ImageOff} /> : <ActivityIndicator aria-label={t(label)} />}
        {hasFailed && (
          <Txt kind="badge" color="quiet" align="center">
            {unavailable}
          </Txt>
        )}
      </View>
    );
  }
  return (
    <>
      <Touchable fades aria-label={t(label)} onPress={() => setOpen(true)} style={frame}>
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      </Touchable>
      {isOpen && <PhotoViewer uri={uri} label={label} onClose={() => setOpen(false)} />}
    </>
  );
}
