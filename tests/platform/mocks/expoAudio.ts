export const setAudioModeAsync = jest.fn(async () => {});

export const createAudioPlayer = jest.fn(() => ({
  seekTo: jest.fn(async () => {}),
  play: jest.fn(),
}));
