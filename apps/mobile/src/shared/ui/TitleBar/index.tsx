import { View } from 'dripsy';
import { MIN_TARGET_SIZE } from '#shared/config';
import { navigateBack } from '#shared/lib';
import { Bar } from '../Bar';
import { CompactText } from '../CompactText';
import { IconButton } from '../IconButton';

type Props = { title: string };

export function TitleBar({ title }: Props) {
  return (
    <Bar edge="top">
      <View variants={['layout.row', 'layout.column']} sx={{ paddingRight: MIN_TARGET_SIZE }}>
        <IconButton label="Back" icon="arrowLeft" onPress={navigateBack} />
        <CompactText role="heading" variant="title" sx={{ flex: 1, textAlign: 'center' }}>
          {title}
        </CompactText>
      </View>
    </Bar>
  );
}
