import {Platform} from 'react-native';
import Sound from 'react-native-sound';

/** A busy player ignores `play`, so each finger of a hand gets its own. */
const PLAYER_COUNT = 5;

export function createClick() {
  // Ambient mixes with other apps' music. Android mixes until given a category.
  if (Platform.OS === 'ios') {
    Sound.setCategory('Ambient');
  }
  const players = Array.from(
    {length: PLAYER_COUNT},
    () => new Sound('click.wav', Sound.MAIN_BUNDLE),
  );
  let clicks = 0;

  return () => {
    players[clicks++ % PLAYER_COUNT]?.play();
  };
}
