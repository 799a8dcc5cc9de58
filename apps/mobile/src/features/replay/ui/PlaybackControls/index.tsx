import { View } from 'dripsy';
import { useStore } from 'zustand';
import { Icon, RadioGroup, Slider, Tile } from '#shared/ui';
import { PLAYBACK_SPEEDS, type PlaybackStore } from '../../model/playbackStore';

type Props = { playback: PlaybackStore };

function PositionSlider({ playback }: Props) {
  const percent = useStore(playback, (state) => Math.floor(state.position * 100));
  const { seekTo } = playback.getState();
  return <Slider label="Position" min={0} max={100} value={percent} onChange={(value) => seekTo(value / 100)} />;
}

export function PlaybackControls({ playback }: Props) {
  const isPlaying = useStore(playback, (state) => state.isPlaying);
  const speed = useStore(playback, (state) => state.speed);
  return (
    <>
      <View variant="layout.row" sx={{ gap: 12 }}>
        <Tile label={isPlaying ? 'Pause' : 'Play'} onPress={playback.getState().togglePlayback}>
          <Icon name={isPlaying ? 'pause' : 'play'} />
        </Tile>
        <PositionSlider playback={playback} />
      </View>
      <RadioGroup
        label="Speed"
        options={PLAYBACK_SPEEDS}
        getOptionLabel={(option) => `${option}×`}
        value={speed}
        onChange={(option) => playback.setState({ speed: option })}
      />
    </>
  );
}
