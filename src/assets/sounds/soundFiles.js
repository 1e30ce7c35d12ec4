// Android resource names allow only lower-case letters, digits and underscores.

export const CUE_FILE_NAMES = {
  early: 'beep_early.wav',
  onTime: 'beep_on_time.wav',
  minute: 'beep_minute.wav',
};

/** An inaudible loop that stops a Bluetooth headset from idling. */
export const KEEP_ALIVE_FILE_NAME = 'headset_keep_alive.wav';
