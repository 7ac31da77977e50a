import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import chime from '../assets/chime.wav';

let player;

async function playChime() {
  if (!player) {
    player = createAudioPlayer(chime);
    // A courier's music or spoken directions carry on. Whatever its docs say, iOS obeys the mute switch by default.
    await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true });
  }
  await player.seekTo(0);
  player.play();
}

/** A phone without a sound or a vibration carries on without it. */
export const feedback = {
  confirm() {
    Promise.allSettled([impactAsync(ImpactFeedbackStyle.Light)]);
  },
  ring() {
    Promise.allSettled([playChime(), notificationAsync(NotificationFeedbackType.Success)]);
  },
};
